import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UNTRUSTED_CONFIG_PATHS } from '../../../dev/standIns/handlerOverrides';
import type { SampleHostName } from '../../../dev/standIns/sampleHosts';
import { fillField, selectOption } from '../../../dev/testing/formDriver';
import { findChatRow, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { getProjectDirectory } from '../../demo/sampleProjects';
import { PRICING_PAGE, RATE_LIMITING } from '../../demo/scenarios/endedTurns';

async function openNewChat(...hosts: SampleHostName[]) {
  await renderApp({ seed: { hosts } });
  await pressNewChat();
}

/** A host without chats adds a second button of this name below the header's. */
async function pressNewChat() {
  const [headerButton] = await screen.findAllByRole('button', { name: 'New chat' });
  if (headerButton) await fireEvent.press(headerButton);
}

async function pressUseFolder() {
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Use this folder', disabled: false }),
  );
}

test('creates a chat with the chosen agent in the chosen directory, and opens it', async () => {
  await openNewChat('studio');
  await selectOption('Codex');
  await pressButton('experiments');

  await pressUseFolder();

  await screen.findByLabelText('Message');
  await pressButton('Back');
  expect(await screen.findByText('experiments · Codex')).toBeOnTheScreen();
});

test('choosing another host shows that host’s directories', async () => {
  await openNewChat('studio', 'office');

  await pressButton(/^Host, /);
  await selectOption(/^Office desktop/);

  expect(await screen.findByRole('button', { name: 'datasets' })).toBeOnTheScreen();
});

test('a host that refuses the sign-in links to Host Editor', async () => {
  await renderApp({
    seed: { hosts: ['studio'] },
    faults: { isLoginRejected: true },
  });
  await pressNewChat();

  await pressButton('Edit host');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('studio.example');
});

describe('agents', () => {
  test('only installed agents are offered', async () => {
    await openNewChat('office');

    await screen.findByRole('radio', { name: 'Claude Code', checked: true });

    expect(screen.queryByRole('radio', { name: 'OMP' })).toBeNull();
  });

  test('a signed-out agent names its sign-in command and cannot start', async () => {
    await openNewChat('office');
    await screen.findByRole('button', { name: 'datasets' });

    await selectOption('Codex');

    expect(screen.getByText(/Run “codex login” on the computer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this folder' })).toBeDisabled();
  });

  test('a host without agents names the install commands', async () => {
    await openNewChat('noAgents');

    expect(await screen.findByText(/npm install -g @openai\/codex/)).toBeOnTheScreen();
  });
});

describe('directories', () => {
  test('a recent directory opens with one tap', async () => {
    await openNewChat('studio');

    await pressButton(`Recent folder, ${getProjectDirectory('api')}`);

    expect(await screen.findByRole('button', { name: 'Current folder, api' })).toBeOnTheScreen();
  });

  test('a breadcrumb returns to its directory', async () => {
    await openNewChat('studio');

    await pressButton('Go to Home');

    expect(await screen.findByRole('button', { name: 'Documents' })).toBeOnTheScreen();
  });

  test('the current directory is kept through a dropped connection', async () => {
    const { services } = await renderApp({ seed: { hosts: ['studio'] } });
    await pressNewChat();
    await pressButton('experiments');
    await act(async () => services.sshClient.setFaults({ isNetworkOff: true }));
    await screen.findByRole('heading', { name: 'Host unreachable' });

    await act(async () => {
      services.sshClient.setFaults({ isNetworkOff: false });
      services.lifecycle.changeNetwork();
    });

    expect(
      await screen.findByRole('button', { name: 'Current folder, experiments' }),
    ).toBeOnTheScreen();
  });

  test('hidden directories appear on request', async () => {
    await openNewChat('office');
    await screen.findByRole('button', { name: 'datasets' });
    expect(screen.queryByRole('button', { name: '.config' })).toBeNull();

    await pressButton('Show hidden folders');

    expect(await screen.findByRole('button', { name: '.config' })).toBeOnTheScreen();
  });

  test('a directory of 10,000 entries renders only the first rows', async () => {
    await openNewChat('office');

    await pressButton('datasets');

    await screen.findByRole('button', { name: 'run-1' });
    expect(screen.getAllByText(/^run-/).length).toBeLessThan(100);
  });

  test('the filter finds the last of 10,000 entries', async () => {
    await openNewChat('office');
    await pressButton('datasets');

    await pressButton('Filter folders');
    await fillField('Filter, or type a path', 'RUN-10000');

    expect(await screen.findByRole('button', { name: 'run-10000' })).toBeOnTheScreen();
  });

  test('a typed path opens that directory', async () => {
    await openNewChat('office');
    await pressButton('Filter folders');
    await fillField('Filter, or type a path', '~/datasets');

    await pressButton('Go to ~/datasets');

    expect(await screen.findByRole('button', { name: 'run-1' })).toBeOnTheScreen();
  });

  test.each([
    ['private', 'You don’t have permission to open that folder.'],
    ['deleted', 'That folder does not exist on the computer.'],
  ])('the directory "%s" says why it cannot be used', async (name, expectedMessage) => {
    await openNewChat('office');

    await pressButton(name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this folder' })).toBeDisabled();
  });
});

describe('a directory whose configuration runs programs', () => {
  async function chooseUntrustedDirectory() {
    await openNewChat('office');
    await pressButton('code');
    await pressUseFolder();
  }

  test('names those files and opens the chat once it is trusted', async () => {
    await chooseUntrustedDirectory();
    await screen.findByText(new RegExp(UNTRUSTED_CONFIG_PATHS.join('.*')));

    await pressButton('Trust folder');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('gets no chat when the user cancels', async () => {
    await chooseUntrustedDirectory();

    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'Use this folder', busy: false });
    await pressButton('Close');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });
});

describe('terminal sessions', () => {
  test('an ended session continues as a chat', async () => {
    await openNewChat('studio');
    await pressButton('Continue a terminal session');

    await pressButton(new RegExp(`^${RATE_LIMITING.title}, `));

    await screen.findByLabelText('Message');
    await pressButton('Back');
    expect(await findChatRow(RATE_LIMITING.title)).toBeOnTheScreen();
  });

  test('the filter keeps the sessions whose title matches', async () => {
    await openNewChat('studio');
    await pressButton('Continue a terminal session');

    await fillField('Find by title or folder', 'pricing');

    await waitFor(() => expect(screen.queryByText(RATE_LIMITING.title)).toBeNull());
    expect(screen.getByText(PRICING_PAGE.title)).toBeOnTheScreen();
  });
});
