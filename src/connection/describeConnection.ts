import { PROTOCOL_VERSION } from '@porthole/protocol';
import type { ConnectionState } from './connectionState';

export interface ConnectionDescription {
  label: string;
  tone: 'success' | 'neutral' | 'attention' | 'danger';
  /** The cause and the remedy; empty while connecting or connected. */
  message: string;
  nextStep?: 'retry' | 'edit_host' | 'review_key';
}

function describeProtocolMismatch(hostProtocol: number): string {
  return hostProtocol > PROTOCOL_VERSION
    ? 'The session manager on the computer is newer than this app. Update the app.'
    : 'The session manager on the computer is older than this app. Update Porthole there, then run “npm run host”.';
}

/** Returns a connection state in the user's words. */
export function describeConnection(state: ConnectionState): ConnectionDescription {
  switch (state.status) {
    case 'connected':
      return { label: 'Connected', tone: 'success', message: '' };
    case 'connecting':
      return { label: 'Connecting…', tone: 'neutral', message: '' };
    case 'disconnected':
      return {
        label: 'Disconnected',
        tone: 'neutral',
        message: 'The connection was lost. Agents keep working on the computer.',
        nextStep: 'retry',
      };
    case 'unreachable':
      return {
        label: 'Host unreachable',
        tone: 'attention',
        message:
          'Check that the computer is awake, accepts SSH and is on the same network or VPN, and that Porthole has local network access.',
        nextStep: 'retry',
      };
    case 'authentication_failed':
      return {
        label: 'Authentication failed',
        tone: 'danger',
        message: 'The computer refused the sign-in. Check the username and the password or key.',
        nextStep: 'edit_host',
      };
    case 'needs_key_review':
      return {
        label: 'Key not trusted yet',
        tone: 'attention',
        message: 'Check this computer’s fingerprint before signing in for the first time.',
        nextStep: 'review_key',
      };
    case 'key_changed':
      return {
        label: 'Key changed',
        tone: 'danger',
        message:
          'This computer’s key is not the one expected. Nothing is sent until you review it.',
        nextStep: 'review_key',
      };
    case 'session_manager_missing':
      return {
        label: 'Session manager missing',
        tone: 'attention',
        message: 'On the computer, run “npm run host” in the Porthole folder.',
        nextStep: 'retry',
      };
    case 'node_missing':
      return {
        label: 'Node.js changed',
        tone: 'attention',
        message:
          'Node.js was removed or upgraded on the computer. Run “npm ci -w host”, then “npm run host”, in the Porthole folder there.',
        nextStep: 'retry',
      };
    case 'session_manager_failed':
      return {
        label: 'Session manager failed',
        tone: 'danger',
        message: `Run “porthole doctor” on the computer. ${state.errorOutput ?? ''}`.trim(),
        nextStep: 'retry',
      };
    case 'protocol_mismatch':
      return {
        label: 'Update needed',
        tone: 'attention',
        message: describeProtocolMismatch(state.hostProtocol),
        nextStep: 'retry',
      };
  }
}
