import type { Task } from '@porthole/protocol';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  getComposer,
  openIdleChat,
  openWorkingChat,
  selectMenuAction,
  sendMessage,
  typeDraft,
} from '../../../dev/testing/chatDriver';
import { openChat, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function selectOption(name: RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('the header', () => {
  test('shows the model and the effort', async () => {
    await openIdleChat();

    expect(screen.getByText('Sonnet · High effort')).toBeOnTheScreen();
  });

  test('adds the host on a tablet', async () => {
    await openIdleChat({}, 'tablet');

    expect(screen.getByText('Sonnet · High effort · Studio Mac')).toBeOnTheScreen();
  });

  test('warns when the context runs low', async () => {
    await openIdleChat({ contextUsagePercent: 91 });

    expect(screen.getByText('9% context left')).toBeOnTheScreen();
  });

  test('shows a mode that skips approvals', async () => {
    await openIdleChat();
    await sendMessage('/permissions');
    await selectOption(/^Never ask/);

    await pressButton('This session');

    expect(await screen.findByText('Permissions: Never ask')).toBeOnTheScreen();
  });
});

describe('a picker', () => {
  test('makes a model the default in Demo, shown in the header and in Settings', async () => {
    await renderApp({ seed: { isDemoVisible: true } });
    await openChat('Update onboarding copy');
    await screen.findByRole('button', { name: 'Copy reply' });
    await sendMessage('/model');
    await selectOption(/^Opus/);

    await pressButton('Make default');

    expect(await screen.findByText('Opus · Low effort')).toBeOnTheScreen();
    await pressButton('Back');
    await fireEvent.press(await screen.findByRole('tab', { name: /Settings/ }));
    expect(await screen.findByRole('button', { name: /^Default model.*Opus/ })).toBeOnTheScreen();
  });

  test('opens from its suggestion with the current option marked', async () => {
    await openIdleChat();
    await typeDraft('/eff');

    await pressButton(/^\/effort/);

    expect(await screen.findByRole('radio', { name: /^High/ })).toBeChecked();
  });

  test('offers no default for permissions', async () => {
    await openIdleChat();

    await sendMessage('/permissions');

    await screen.findByRole('button', { name: 'This session' });
    expect(screen.queryByRole('button', { name: 'Make default' })).toBeNull();
  });
});

describe('the menu', () => {
  test('renames the chat', async () => {
    await openIdleChat();
    await selectMenuAction('Rename');

    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Release notes');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Release notes' })).toBeOnTheScreen();
  });

  test.each([
    ['Pin', 'Unpin'],
    ['Mute', 'Unmute'],
  ])('turns %s into %s once it is chosen', async (title, oppositeTitle) => {
    await openIdleChat();

    await selectMenuAction(title);

    await pressButton('Chat options');
    expect(screen.getByRole('menuitem', { name: oppositeTitle })).toBeOnTheScreen();
  });

  test('copies the command that resumes the chat in a terminal', async () => {
    const { services } = await openIdleChat();

    await selectMenuAction('Copy resume command');

    expect(services.record.copiedTexts).toEqual(['porthole resume test-chat']);
  });

  test('force-quits the agent after a confirmation', async () => {
    await openWorkingChat();
    await selectMenuAction('Force quit');

    await pressButton('Force quit');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('deletes the chat after a confirmation', async () => {
    await openIdleChat();
    await selectMenuAction('Delete');

    await pressButton('Delete');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  test('cached messages show with a Disconnected badge, and Send is disabled', async () => {
    const { services, relaunchApp, reopenChat } = await openIdleChat({
      history: [{ agent: 'Cached reply' }],
    });
    await act(async () => services.sshClient.setFaults({ isNetworkOff: true }));
    await relaunchApp();

    await reopenChat();
    const timeline = await screen.findByTestId('timeline');
    await typeDraft('Hello');

    expect(within(timeline).getByText('Cached reply')).toBeOnTheScreen();
    expect(await screen.findByText('Disconnected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a chat that was never opened says why it is empty', async () => {
    await renderApp({ seed: { hosts: ['studio'] }, faults: { isNetworkOff: true } });

    await openChat('Fix login redirect');

    expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  });

  test('a chat without messages does not claim that they are missing', async () => {
    const { services } = await openIdleChat({ history: [] });

    await act(async () => services.sshClient.setFaults({ isNetworkOff: true }));

    expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  });

  test.each([
    ['Host unreachable', 'Retry', { isNetworkOff: true }],
    ['Authentication failed', 'Edit host', { isLoginRejected: true }],
    ['Key changed', 'Review key', { isHostKeyChanged: true }],
  ])('the banner "%s" offers "%s"', async (title, nextStep, faults) => {
    const { services } = await openIdleChat();

    await act(async () => {
      services.sshClient.setFaults(faults);
      services.sshClient.dropConnections();
    });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: nextStep })).toBeOnTheScreen();
  });
});

describe('a terminal session', () => {
  const terminal = { acceptsPrompts: false, needsHooks: false };

  test('gets a composer once the user has moved it to the phone', async () => {
    await openIdleChat({ terminal });
    await pressButton('Continue on this phone');

    await pressButton('Continue here');

    await waitFor(() => expect(getComposer()).toBeOnTheScreen());
  });

  test('cannot be moved in the middle of a turn', async () => {
    await openWorkingChat({ terminal });

    expect(screen.getByRole('button', { name: 'Continue on this phone' })).toBeDisabled();
  });

  test('says how to turn on its hooks', async () => {
    await openIdleChat({ terminal: { ...terminal, needsHooks: true } });

    expect(screen.getByText(/porthole hooks enable/)).toBeOnTheScreen();
  });
});

test('the task list shows its progress and opens to the items', async () => {
  const tasks: Task[] = [
    { text: 'Bump the version', status: 'completed' },
    { text: 'Run the integration tests', status: 'in_progress' },
  ];
  await openIdleChat({ tasks });

  await pressButton('Tasks, 1 of 2 done');

  expect(screen.getByLabelText('In progress: Run the integration tests')).toBeOnTheScreen();
});
