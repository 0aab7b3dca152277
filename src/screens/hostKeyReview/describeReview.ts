import type { Confirmation } from '../../components/ConfirmationSheet';
import type { IconName } from '../../components/Icon';
import type { HostKeyReview } from '../../connection/userPrompts';
import type { Tone } from '../../theme';

interface ReviewDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  trustLabel: string;
  /** Present when the presented key differs from the expected one. */
  mismatch?: { expectedKeyLabel: string; confirmation: Confirmation };
}

const SPOOFING_WARNING =
  'If this isn’t your computer, whoever runs it can capture your password and everything you send.';

/** Returns a host key review in the user's words. */
export function describeReview({ kind, hostName, address }: HostKeyReview): ReviewDescription {
  switch (kind) {
    case 'first_contact':
      return {
        icon: 'finger-print-outline',
        tone: 'neutral',
        title: `Trust ${hostName}?`,
        message: `This is your first connection to ${address}. Porthole remembers its key, and stops if the key ever changes.`,
        trustLabel: 'Trust',
      };
    case 'pairing_match':
      return {
        icon: 'shield-checkmark-outline',
        tone: 'success',
        title: 'The key matches the code you scanned',
        message: `Trust ${hostName} at ${address} if that code was on your own computer’s screen.`,
        trustLabel: 'Trust',
      };
    case 'pairing_mismatch':
      return {
        icon: 'warning-outline',
        tone: 'danger',
        title: 'The key doesn’t match the code you scanned',
        message: `Another computer answers at ${address}, or someone is pretending to be ${hostName}. Nothing was sent, not even your password.`,
        trustLabel: 'Trust this key anyway',
        mismatch: {
          expectedKeyLabel: 'In the scanned code',
          confirmation: {
            title: 'Trust a key that doesn’t match?',
            message: SPOOFING_WARNING,
            confirmLabel: 'Trust key',
          },
        },
      };
    case 'changed':
      return {
        icon: 'warning-outline',
        tone: 'danger',
        title: `${hostName}’s key has changed`,
        message:
          'This happens after a reinstall, or when someone is pretending to be your computer. Nothing was sent, not even your password.',
        trustLabel: 'Replace pinned key',
        mismatch: {
          expectedKeyLabel: 'Key you trusted',
          confirmation: {
            title: 'Replace the pinned key?',
            message: SPOOFING_WARNING,
            confirmLabel: 'Replace key',
          },
        },
      };
  }
}
