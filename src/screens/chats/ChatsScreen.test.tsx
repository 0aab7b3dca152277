import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { SAMPLE_HOSTS } from '../../../dev/standIns/sampleHosts';
import { findChatRow, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function selectRowAction(title: string, actionName: string): Promise<void> {
  await fireEvent(await findChatRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('rows', () => {
  test('a row shows the title, preview, folder, agent, state and time', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });

    const row = within(await findChatRow('Speed up search index'));

    expect(row.getByText(/^Indexing now takes/)).toBeOnTheScreen();
    expect(row.getByText('search · OMP')).toBeOnTheScreen();
    expect(row.getByText('Finished')).toBeOnTheScreen();
    expect(row.getByText(/^\d+m$/)).toBeOnTheScreen();
  });

  test('a chat whose last turn failed is marked', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });

    expect(within(await findChatRow('Flaky checkout test')).getByText('Failed')).toBeOnTheScreen();
  });

  test('a chat that a terminal has open is marked', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });

    expect(await findChatRow('Round cart totals once')).toHaveTextContent(/· Terminal/);
  });

  test('the Chats tab counts the chats that need input', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });

    expect(await screen.findByRole('tab', { name: 'Chats, 1 waiting for you' })).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  test('Pin marks the chat as pinned, also after a relaunch', async () => {
    const { relaunchApp } = await renderApp({ seed: { hosts: ['studio'] } });

    await selectRowAction('Update onboarding copy', 'pin');
    await relaunchApp();

    expect(await findChatRow('Update onboarding copy')).toHaveAccessibleName(/Pinned/);
  });

  test('Mute marks the chat as muted', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });

    await selectRowAction('Update onboarding copy', 'mute');

    expect(await findChatRow('Update onboarding copy')).toHaveAccessibleName(/Muted/);
  });

  test('Force quit ends the turn once it is confirmed', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });
    await screen.findByText('1 needs input');

    await selectRowAction('Fix login redirect', 'forceQuit');
    await pressButton('Force quit');

    await waitFor(() => expect(screen.queryByText('Needs input')).not.toBeOnTheScreen());
  });

  test('Cancel leaves the agent running', async () => {
    await renderApp({ seed: { hosts: ['studio'] } });

    await selectRowAction('Fix login redirect', 'forceQuit');
    await pressButton('Cancel');

    expect(screen.queryByText('Force quit this agent?')).not.toBeOnTheScreen();
    expect(await findChatRow('Fix login redirect')).toHaveAccessibleName(/Needs input/);
  });
});

describe('host status', () => {
  test('an unreachable host keeps its cached chats, marked Disconnected', async () => {
    await renderApp({ seed: { hosts: ['studio'] }, faults: { isNetworkOff: true } });

    await screen.findByText(/^Unreachable · retrying in \d+ s$/);

    expect(await findChatRow('Fix login redirect')).toHaveTextContent(/Disconnected/);
  });

  test('one unreachable host leaves the other connected', async () => {
    await renderApp({
      seed: { hosts: ['buildServer', 'studio'] },
      faults: { unreachableAddresses: [SAMPLE_HOSTS.buildServer.address] },
    });

    await screen.findByText(/retrying in/);

    expect(await screen.findByText('1 needs input')).toBeOnTheScreen();
  });

  test('a rejected login links to the host editor', async () => {
    await renderApp({ seed: { hosts: ['studio'] }, faults: { isLoginRejected: true } });
    await screen.findByText('Authentication failed');

    await pressButton('Edit host');

    expect(await screen.findByDisplayValue(SAMPLE_HOSTS.studio.address)).toBeOnTheScreen();
  });
});

describe('without chats', () => {
  test('with no hosts, Try demo shows the demo chats', async () => {
    await renderApp({ seed: {} });
    await screen.findByText('No hosts yet');

    await pressButton('Try demo');

    expect(await findChatRow('Fix login redirect')).toBeOnTheScreen();
  });

  test('a connected host without chats offers to start one', async () => {
    await renderApp({ seed: { hosts: ['empty'] } });

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start a chat' })).toBeOnTheScreen();
  });

  test('a skeleton shows until the first list arrives', async () => {
    await renderApp({
      seed: { hosts: ['studio'], isCacheCleared: true },
      faults: { loginPrompt: 'Code' },
    });

    expect(
      await screen.findByLabelText('Loading chats', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('an unreachable host with no cached chats says what to check', async () => {
    await renderApp({
      seed: { hosts: ['studio'], isCacheCleared: true },
      faults: { isNetworkOff: true },
    });

    expect(await screen.findByText(/Check that the computer is awake/)).toBeOnTheScreen();
  });
});

test('pulling to refresh connects to an unreachable host', async () => {
  const { services } = await renderApp({
    seed: { hosts: ['studio'] },
    faults: { isNetworkOff: true },
  });
  await screen.findByText(/retrying in/);
  // The background pauses automatic retries, so only the refresh can connect.
  await act(() => services.lifecycle.setForeground(false));
  services.sshClient.setFaults({ isNetworkOff: false });

  const [list] = screen.container.queryAll(element => element.props.refreshControl);
  await act(() => list?.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('1 needs input')).toBeOnTheScreen();
  expect(services.record.haptics).toEqual(['heavy']);
});
