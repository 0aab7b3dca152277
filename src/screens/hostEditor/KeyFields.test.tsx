import { screen } from '@testing-library/react-native';
import { FAKE_KEY_PAIR, FAKE_KEY_PASSPHRASE } from '../../../dev/ssh/fakeKeys';
import { fillField, fillNewHost, findHostRow, selectOption } from '../../../dev/testing/formDriver';
import { createTestServices, pressButton, renderApp } from '../../../dev/testing/renderApp';

const ENCRYPTED_KEY =
  '-----BEGIN ENCRYPTED PRIVATE KEY-----\nZmFrZQ==\n-----END ENCRYPTED PRIVATE KEY-----';

async function openKeyFields(services = createTestServices()) {
  await renderApp({ seed: {}, services });
  await fillNewHost();
  await selectOption('Private key');
  return services;
}

async function saveAndConnect() {
  await pressButton('Save');
  await pressButton('Trust');
  await findHostRow('Studio Mac', 'Connected');
}

test.each([
  ['an empty field', '', /^Paste, import or generate/],
  ['a public key', FAKE_KEY_PAIR.publicKey, /^This is a public key/],
  ['a hardware key', '-----BEGIN sk-ssh-ed25519', /needs a hardware security key/],
  ['a truncated key', '-----BEGIN PRIVATE KEY-----\nZmFr', /^This key is incomplete/],
])('%s is named beside the key field', async (_description, text, expectedMessage) => {
  await openKeyFields();
  await fillField('Private key', text);

  await pressButton('Save');

  expect(await screen.findByHintText(expectedMessage)).toBe(screen.getByLabelText('Private key'));
});

test.each([
  ['a missing passphrase', '', /Enter its passphrase/],
  ['a wrong passphrase', 'wrong', /does not unlock this key/],
])('%s is named beside the passphrase field', async (_description, text, expectedMessage) => {
  await openKeyFields();
  await fillField('Private key', ENCRYPTED_KEY);
  await fillField('Passphrase', text);

  await pressButton('Test connection');

  expect(await screen.findByHintText(expectedMessage)).toBe(screen.getByLabelText('Passphrase'));
});

test('the spinner is on screen before an encrypted key is decrypted', async () => {
  const { sshClient } = await openKeyFields();
  let wasSpinnerShown: boolean | undefined;
  jest.spyOn(sshClient, 'parsePrivateKey').mockImplementation(async () => {
    wasSpinnerShown = screen.queryByRole('button', { name: 'Save', busy: true }) !== null;
    return FAKE_KEY_PAIR;
  });
  await fillField('Private key', ENCRYPTED_KEY);
  await fillField('Passphrase', FAKE_KEY_PASSPHRASE);

  await saveAndConnect();

  expect(wasSpinnerShown).toBe(true);
});

test('an imported key file signs in with its passphrase', async () => {
  const services = createTestServices();
  Object.assign(services, { pickTextFile: async () => ENCRYPTED_KEY });
  await openKeyFields(services);
  await pressButton('Import file');
  await fillField('Passphrase', FAKE_KEY_PASSPHRASE);

  await saveAndConnect();

  expect(services.sshClient.record.loadedCredentials).toEqual([
    { method: 'key', ...FAKE_KEY_PAIR },
  ]);
});

test('a generated key signs in', async () => {
  const { sshClient } = await openKeyFields();
  await pressButton('Generate key');
  await screen.findByText('New Ed25519 key');

  await saveAndConnect();

  expect(sshClient.record.loadedCredentials).toEqual([{ method: 'key', ...FAKE_KEY_PAIR }]);
});

test('a generated key’s public half and its command can be copied', async () => {
  const { record } = await openKeyFields();
  await pressButton('Generate key');

  await pressButton('Copy public key');
  await pressButton('Copy command');

  expect(record.copiedTexts).toEqual([
    FAKE_KEY_PAIR.publicKey,
    expect.stringContaining(`'${FAKE_KEY_PAIR.publicKey} porthole' >> ~/.ssh/authorized_keys`),
  ]);
});
