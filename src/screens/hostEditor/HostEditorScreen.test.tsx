import { formatPairingLink } from '@porthole/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ORIGINAL_FINGERPRINT } from '../../../dev/ssh/fakeSshClient';
import { SAMPLE_HOSTS } from '../../../dev/standIns/sampleHosts';
import {
  fillField,
  fillNewHost,
  findHostRow,
  openHost,
  openNewHostEditor,
} from '../../../dev/testing/formDriver';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

const PAIRING_LINK = formatPairingLink({
  ...SAMPLE_HOSTS.office,
  fingerprints: [ORIGINAL_FINGERPRINT],
});

test.each([
  ['ssh -p 2222 me@studio', { address: 'studio', port: '2222', username: 'me' }],
  [' [fd7a::1]:2200 ', { address: 'fd7a::1', port: '2200', username: '' }],
])('the address "%s" fills the fields', async (text, expected) => {
  await renderApp({ seed: {} });
  await openNewHostEditor();
  await fillField('Address', text);

  await fireEvent(screen.getByLabelText('Address'), 'blur');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(expected.address);
  expect(screen.getByLabelText('Port')).toHaveDisplayValue(expected.port);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue(expected.username);
});

test('each invalid field shows its own error', async () => {
  await renderApp({ seed: {} });
  await openNewHostEditor();
  await fillField('Port', '70000');

  await pressButton('Save');

  expect(await screen.findByText('Enter a port between 1 and 65535.')).toBeOnTheScreen();
  expect(screen.getByHintText(/^Enter a name or IP address/)).toBe(
    screen.getByLabelText('Address'),
  );
  expect(screen.getByHintText(/^Enter your username/)).toBe(screen.getByLabelText('Username'));
});

test('a password reaches the server with its spaces', async () => {
  const { services } = await renderApp({ seed: {} });
  await fillNewHost();
  await fillField('Password', '  two spaces ');

  await pressButton('Save');
  await pressButton('Trust');

  await findHostRow('Studio Mac', 'Connected');
  expect(services.sshClient.record.loadedCredentials).toEqual([
    { method: 'password', password: '  two spaces ' },
  ]);
});

test('renaming a host keeps its saved password', async () => {
  const { services } = await renderApp({ seed: { hosts: ['studio'] } });
  await openHost('Studio Mac');
  await fillField('Name', 'Desk');

  await pressButton('Save');

  await findHostRow('Desk', 'Connected');
  expect([...services.keychain.secrets.values()].join()).toContain('sample-password');
});

test('a failed save is shown and keeps the typed text', async () => {
  const { services } = await renderApp({ seed: {} });
  jest.spyOn(services.keychain, 'setSecret').mockRejectedValue(new Error('the keychain is locked'));
  await fillNewHost();

  await pressButton('Save');

  expect(await screen.findByText(/the keychain is locked/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio Mac');
});

test('a host opened from the sidebar does not take the values of the open editor', async () => {
  await renderApp({
    seed: { hosts: ['studio'] },
    faults: { isLoginRejected: true },
    device: 'tablet',
  });
  await openNewHostEditor();
  await fillField('Address', 'other.example');

  await pressButton('Edit host');

  expect(await screen.findByDisplayValue('studio.example')).toBeOnTheScreen();
});

describe('leaving', () => {
  test('keeps the typed text when the user declines to discard it', async () => {
    await renderApp({ seed: {} });
    await fillNewHost();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio Mac');
  });

  test('saves nothing when the user discards the changes', async () => {
    await renderApp({ seed: {} });
    await fillNewHost();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Add your computer' })).toBeOnTheScreen();
  });

  test('asks nothing when nothing changed', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });
    await openHost('Studio Mac');

    await pressButton('Back');

    expect(await findHostRow('Studio Mac', 'Connected')).toBeOnTheScreen();
  });
});

describe('a pairing link', () => {
  test('fills the editor', async () => {
    const { services } = await renderApp({ seed: {} });

    await act(() => services.lifecycle.openLink(PAIRING_LINK));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Office desktop');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('office.example');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('2222');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('dev');
  });

  test('neither saves nor connects by itself', async () => {
    const { services } = await renderApp({ seed: {} });
    await act(() => services.lifecycle.openLink(PAIRING_LINK));

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'No hosts yet' })).toBeOnTheScreen();
    expect(services.sshClient.record.connectAttemptCount).toBe(0);
  });
});

describe('deleting', () => {
  test('removes the host and its credential after confirmation', async () => {
    const { services } = await renderApp({ seed: { hosts: ['studio'] } });
    await openHost('Studio Mac');

    await pressButton('Delete host');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Add your computer' })).toBeOnTheScreen();
    expect(services.keychain.secrets.size).toBe(0);
  });

  test('keeps the host when cancelled', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });
    await openHost('Studio Mac');

    await pressButton('Delete host');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(await findHostRow('Studio Mac', 'Connected')).toBeOnTheScreen();
  });
});
