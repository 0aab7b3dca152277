import { formatPairingLink } from '@porthole/protocol';
import { act, screen } from '@testing-library/react-native';
import { ORIGINAL_FINGERPRINT } from '../../dev/ssh/fakeSshClient';
import { SAMPLE_HOSTS } from '../../dev/standIns/sampleHosts';
import { seedApp } from '../../dev/standIns/seedApp';
import { createTestServices, findChatRow, openChat, renderApp } from '../../dev/testing/renderApp';

const PAIRING_LINK = formatPairingLink({
  ...SAMPLE_HOSTS.studio,
  fingerprints: [ORIGINAL_FINGERPRINT],
});

function createPush(hostId: string | undefined, chatId: string) {
  return { hostId: hostId ?? '', chatId, title: 'A chat', text: 'Waiting for you' };
}

describe('a notification tap', () => {
  test('opens its chat', async () => {
    const { services, hostIds } = await renderApp({ seed: { hosts: ['studio'] } });
    await findChatRow('Fix login redirect');

    await act(() => services.pushChannel.emitOpen(createPush(hostIds[0], 'fix-login')));

    expect(await screen.findByRole('heading', { name: /Fix login redirect/ })).toBeOnTheScreen();
  });

  test('that launches the app opens a chat that is not cached yet', async () => {
    const services = createTestServices();
    const [hostId] = await seedApp(services, { hosts: ['studio'], isCacheCleared: true });
    services.pushChannel.emitOpen(createPush(hostId, 'fix-login'));

    await renderApp({ services });

    expect(await screen.findByRole('heading', { name: /Fix login redirect/ })).toBeOnTheScreen();
  });

  test('opens Chats when no chat matches', async () => {
    const { services, hostIds } = await renderApp({ seed: { hosts: ['studio'] } });
    await openChat('Update onboarding copy');

    await act(() => services.pushChannel.emitOpen(createPush(hostIds[0], 'deleted-chat')));

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });
});

describe('a pairing link', () => {
  test('that launches a new installation opens a filled host editor', async () => {
    const services = createTestServices();
    services.lifecycle.openLink(PAIRING_LINK);

    await renderApp({ services });

    expect(await screen.findByDisplayValue(SAMPLE_HOSTS.studio.address)).toBeOnTheScreen();
  });

  test('neither saves nor contacts the host', async () => {
    const { services } = await renderApp({ seed: {} });
    await screen.findByText('No hosts yet');

    await act(() => services.lifecycle.openLink(PAIRING_LINK));
    await screen.findByDisplayValue(SAMPLE_HOSTS.studio.address);

    expect(screen.getByText('No hosts yet', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(services.sshClient.record.connectAttemptCount).toBe(0);
  });

  test('that is not valid shows an error', async () => {
    const { services } = await renderApp({ seed: {} });
    await screen.findByText('No hosts yet');

    await act(() => services.lifecycle.openLink('porthole://add-host?port=70000'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/That link is not valid/);
  });
});
