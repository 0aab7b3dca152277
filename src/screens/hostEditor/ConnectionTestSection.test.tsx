import { screen, waitFor } from '@testing-library/react-native';
import type { FakeSshFaults } from '../../../dev/ssh/fakeSshTypes';
import { fillField, fillNewHost, openHost } from '../../../dev/testing/formDriver';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function testSavedHost(faults: Partial<FakeSshFaults> = {}) {
  const { services } = await renderApp({ seed: { hosts: ['office'] } });
  await openHost('Office desktop');
  await screen.findByText('Connected');
  services.sshClient.setFaults(faults);
  await pressButton('Test connection');
  return services;
}

test('a passed test lists each agent, with the remedy for one that is not ready', async () => {
  await testSavedHost();

  await screen.findByLabelText('Agents, passed');

  expect(screen.getByText('Claude Code is ready.')).toBeOnTheScreen();
  expect(screen.getByText(/^Codex is signed out\. Run “codex login”/)).toBeOnTheScreen();
});

test.each([
  ['Sign-in', { isLoginRejected: true }, /^Authentication failed\..*Check the username/],
  ['Session manager', { isLauncherMissing: true }, /^Session manager missing\..*npm run host/],
])('a failure of the stage "%s" shows its remedy', async (stage, faults, expectedRemedy) => {
  await testSavedHost(faults);

  await screen.findByLabelText(`${stage}, failed`);

  expect(screen.getByText(expectedRemedy)).toBeOnTheScreen();
  expect(screen.getByLabelText('Host key, passed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Agents, not checked')).toBeOnTheScreen();
});

test('an unreachable computer fails the first stage', async () => {
  await renderApp({ seed: {}, faults: { isNetworkOff: true } });
  await fillNewHost();

  await pressButton('Test connection');

  expect(await screen.findByLabelText('Computer reachable, failed')).toBeOnTheScreen();
});

test('the link in a login banner can be opened', async () => {
  const { record } = await testSavedHost({ banner: 'Visit https://login.example/a/1.' });

  await pressButton('Open link');

  expect(record.openedUrls).toEqual(['https://login.example/a/1']);
});

test('a test continues after the user answers a login prompt', async () => {
  await testSavedHost({ loginPrompt: 'Verification code:' });

  await fillField('Verification code', '123456');
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Agents, passed')).toBeOnTheScreen();
});

test('editing the address removes the outdated report', async () => {
  await testSavedHost();
  await screen.findByLabelText('Agents, passed');

  await fillField('Address', 'other.example');

  await waitFor(() => expect(screen.queryByLabelText('Agents, passed')).toBeNull());
});

test('a test that waits for the computer can be stopped', async () => {
  const { services } = await renderApp({ seed: {} });
  jest.spyOn(services.sshClient, 'connect').mockReturnValue(new Promise(() => undefined));
  await fillNewHost();
  await pressButton('Test connection');

  await pressButton('Stop test');

  expect(await screen.findByRole('button', { name: 'Test connection' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Computer reachable, checking')).toBeNull();
});
