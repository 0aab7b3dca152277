import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getComposer,
  openIdleChat,
  openSampleChat,
  selectMenuAction,
} from '../../../dev/testing/chatDriver';
import { pressButton } from '../../../dev/testing/renderApp';
import { getProjectDirectory } from '../../demo/sampleProjects';

test('the chip above the composer opens the list of changed files', async () => {
  await openSampleChat('Fix login redirect');

  await pressButton(/^Changes, 2 files/);

  expect(
    await screen.findByLabelText('src/auth/session.ts, Modified, 4 added, 1 removed'),
  ).toBeOnTheScreen();
});

test('a renamed file names its previous path', async () => {
  await openSampleChat('Speed up search index');

  await selectMenuAction('Changes');

  expect(await screen.findByRole('button', { name: /, Renamed from \S+/ })).toBeOnTheScreen();
});

test('tapping a line quotes it into the composer with its path and number', async () => {
  await openSampleChat('Release 2.4 checklist');
  await selectMenuAction('Changes');
  await pressButton(/^src\/config\.ts, Modified/);

  await fireEvent.press(await screen.findByRole('button', { name: /^Added line 12/ }));

  expect(getComposer()).toHaveDisplayValue("src/config.ts:12 > version: '2.4.0',");
});

test.each([
  ['Next file', 'legacy.py'],
  ['Previous file', 'run.py'],
])('"%s" in a diff opens its neighbor in the list', async (label, expectedName) => {
  await openSampleChat('Speed up search index');
  await selectMenuAction('Changes');
  await pressButton(/^indexer\/build\.py, Modified/);

  await pressButton(label);

  expect(await screen.findByRole('heading', { name: expectedName })).toBeOnTheScreen();
});

test('a binary file says that it has no lines', async () => {
  await openSampleChat('Release 2.4 checklist');
  await selectMenuAction('Changes');

  await pressButton(/binary$/);

  expect(await screen.findByRole('heading', { name: 'Binary file' })).toBeOnTheScreen();
});

test.each([
  ['a clean tree', 'shop', 'No changes'],
  ['a directory outside git', 'experiments', 'Not a git repository'],
])('%s has its own state', async (_name, project, title) => {
  await openIdleChat({ cwd: getProjectDirectory(project) });

  await selectMenuAction('Changes');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a repository without commits says that every file is new', async () => {
  await openIdleChat({ cwd: getProjectDirectory('starter') });

  await selectMenuAction('Changes');

  expect(await screen.findByText('Every file counts as new.')).toBeOnTheScreen();
});

test('the changes load once an unreachable host is back', async () => {
  const { services } = await openIdleChat();
  await act(async () => services.sshClient.setFaults({ isNetworkOff: true }));
  await selectMenuAction('Changes');
  await screen.findByRole('heading', { name: 'Host unreachable' });

  await act(async () => {
    services.sshClient.setFaults({ isNetworkOff: false });
    services.lifecycle.changeNetwork();
  });

  expect(await screen.findByRole('heading', { name: 'No changes' })).toBeOnTheScreen();
});
