import type { ComponentType } from 'react';
import type { RowProps } from '../../components/Row';
import { AgentsIllustration } from './AgentsIllustration';
import type { IllustrationProps } from './IllustrationParts';
import { NetworkIllustration } from './NetworkIllustration';
import { SshIllustration } from './SshIllustration';

export interface WelcomePageContent {
  Illustration: ComponentType<IllustrationProps>;
  title: string;
  subtitle: string;
  rows: Pick<RowProps, 'icon' | 'label' | 'description'>[];
}

export const WELCOME_PAGES: WelcomePageContent[] = [
  {
    Illustration: AgentsIllustration,
    title: 'Your coding agents,\nin your pocket',
    subtitle: 'They keep running on your computer.\nHere is what it needs.',
    rows: [
      {
        icon: 'key-outline',
        label: 'SSH turned on',
        description: 'Remote Login, or OpenSSH',
      },
      {
        icon: 'terminal-outline',
        label: 'Porthole session manager',
        description: 'Keeps chats going without you',
      },
      {
        icon: 'sparkles-outline',
        label: 'A coding agent',
        description: 'Claude Code, Codex or OMP',
      },
    ],
  },
  {
    Illustration: SshIllustration,
    title: 'Straight to your\ncomputer, over SSH',
    subtitle: 'No account to create,\nand no chat server in between.',
    rows: [
      {
        icon: 'lock-closed-outline',
        label: 'Use a password or key',
        description: 'Kept in this device’s keychain',
      },
      {
        icon: 'finger-print-outline',
        label: 'Trust your computer once',
        description: 'A changed key blocks sign-in',
      },
      {
        icon: 'qr-code-outline',
        label: 'Skip the typing',
        description: 'Scan the “porthole pair” code',
      },
    ],
  },
  {
    Illustration: NetworkIllustration,
    title: 'Reach it\nfrom anywhere',
    subtitle: 'Away from home, we suggest\na private network such as Tailscale.',
    rows: [
      {
        icon: 'git-network-outline',
        label: 'Join it on both devices',
        description: 'Then connect by name',
      },
      {
        icon: 'shield-checkmark-outline',
        label: 'No ports to open',
        description: 'Nothing faces the internet',
      },
      {
        icon: 'wifi-outline',
        label: 'On the same Wi-Fi?',
        description: 'That works with no setup',
      },
    ],
  },
];
