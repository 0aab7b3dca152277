import { formatPairingLink } from '@porthole/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';
import { CHANGED_FINGERPRINT, ORIGINAL_FINGERPRINT } from '../../../dev/ssh/fakeSshClient';
import { SAMPLE_HOSTS } from '../../../dev/standIns/sampleHosts';
import {
  fillField,
  fillNewHost,
  findHostRow,
  openHost,
  selectTab,
} from '../../../dev/testing/formDriver';
import { openChat, pressButton, renderApp } from '../../../dev/testing/renderApp';

describe('first contact', () => {
  async function addUntrustedHost() {
    const app = await renderApp({ seed: {} });
    await fillNewHost();
    await pressButton('Save');
    await pressButton('Cancel');
    await findHostRow('Studio Mac', 'Key not trusted yet');
    return app;
  }

  test('a cancelled review sends no credential', async () => {
    const { services } = await addUntrustedHost();

    expect(services.sshClient.record.loadedCredentials).toEqual([]);
  });

  test('Test connection shows the fingerprint, and trusting it connects the host', async () => {
    await addUntrustedHost();
    await openHost('Studio Mac');

    await pressButton('Test connection');
    await screen.findByText(ORIGINAL_FINGERPRINT);
    await pressButton('Trust');

    await screen.findByLabelText('Agents, passed');
    await pressButton('Back');
    expect(await findHostRow('Studio Mac', 'Connected')).toBeOnTheScreen();
  });

  test('a key trusted during a test of a new host stays pinned after a relaunch', async () => {
    const { relaunchApp } = await renderApp({ seed: {} });
    await fillNewHost();
    await pressButton('Test connection');
    await pressButton('Trust');
    await screen.findByLabelText('Agents, passed');
    await pressButton('Save');
    await findHostRow('Studio Mac', 'Connected');

    await relaunchApp();

    await selectTab('Hosts');
    expect(await findHostRow('Studio Mac', 'Connected')).toBeOnTheScreen();
  });
});

describe('a changed key', () => {
  async function reviewFromChat() {
    const app = await renderApp({
      seed: { hosts: ['studio'] },
      faults: { isHostKeyChanged: true },
    });
    await openChat('Update onboarding copy');
    await fillField('Message', 'Shorten the first page');
    await pressButton('Review key');
    return app;
  }

  test('aborts the connection before the password is sent, and shows both fingerprints', async () => {
    const { services } = await reviewFromChat();

    expect(await screen.findByText(ORIGINAL_FINGERPRINT)).toBeOnTheScreen();
    expect(screen.getByText(CHANGED_FINGERPRINT)).toBeOnTheScreen();
    // The one sign-in is that of the earlier launch.
    expect(services.sshClient.record.loadedCredentials).toHaveLength(1);
    expect(services.sshClient.getOpenConnectionCount()).toBe(0);
  });

  test('keeps the chat from sending when the second confirmation is cancelled', async () => {
    await reviewFromChat();

    await pressButton('Replace pinned key');
    await screen.findByText('Replace the pinned key?');
    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'Replace pinned key' });
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Key changed')).toBeOnTheScreen();
  });

  test('lets the chat send once it is replaced', async () => {
    await reviewFromChat();

    await pressButton('Replace pinned key');
    await pressButton('Replace key');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    await pressButton('Send');
    expect(await screen.findByText('Shorten the first page')).toBeOnTheScreen();
  });
});

describe('with a scanned code', () => {
  async function saveScannedHost(fingerprint: string) {
    const { services } = await renderApp({ seed: {} });
    const link = formatPairingLink({ ...SAMPLE_HOSTS.studio, fingerprints: [fingerprint] });
    await act(() => services.lifecycle.openLink(link));
    await pressButton('Save');
    return services;
  }

  test('a matching key is reported, and still waits for the user’s trust', async () => {
    const { sshClient } = await saveScannedHost(ORIGINAL_FINGERPRINT);

    expect(await screen.findByText('The key matches the code you scanned')).toBeOnTheScreen();
    expect(sshClient.record.loadedCredentials).toEqual([]);
  });

  test('another key shows both fingerprints and needs a second confirmation', async () => {
    const { sshClient } = await saveScannedHost(CHANGED_FINGERPRINT);
    await screen.findByText(CHANGED_FINGERPRINT);
    await screen.findByText(ORIGINAL_FINGERPRINT);

    await pressButton('Trust this key anyway');

    expect(await screen.findByText('Trust a key that doesn’t match?')).toBeOnTheScreen();
    expect(sshClient.record.loadedCredentials).toEqual([]);
  });
});
