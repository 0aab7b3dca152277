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
        description: 'Remote Login on a Mac, OpenSSH on Linux',
      },
      {
        icon: 'terminal-outline',
        label: 'The Porthole session manager',
        description: 'Keeps chats going while you’re away',
      },
      {
        icon: 'sparkles-outline',
        label: 'A coding agent',
        description: 'Claude Code, Codex or OMP, on your account',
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
        label: 'Sign in with a password or key',
        description: 'It stays in this device’s keychain',
      },
      {
        icon: 'finger-print-outline',
        label: 'Trust your computer once',
        description: 'If its key ever changes, nothing is sent',
      },
      {
        icon: 'qr-code-outline',
        label: 'Skip the typing',
        description: 'Run “porthole pair” and scan the code',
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
        description: 'Then use the computer’s name as its address',
      },
      {
        icon: 'shield-checkmark-outline',
        label: 'No ports to open',
        description: 'Your computer stays off the public internet',
      },
      {
        icon: 'wifi-outline',
        label: 'On the same Wi-Fi?',
        description: 'That works too, with nothing to install',
      },
    ],
  },
];
