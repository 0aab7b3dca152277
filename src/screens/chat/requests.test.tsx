import { MAX_EVENT_TEXT_BYTES } from '@porthole/protocol';
import type { AgentRequest } from '@porthole/protocol/sessions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  openWorkingChat,
  pressChoice,
  sendMessage,
  typeDraft,
} from '../../../dev/testing/chatDriver';
import { openChat, pressButton, renderApp } from '../../../dev/testing/renderApp';

const APPROVAL = {
  kind: 'approval',
  text: 'Run this command?',
  approvalDetail: 'npm test',
  approvalDetailType: 'command',
  choices: [
    { n: 1, label: 'Yes' },
    { n: 2, label: 'No', isRefusal: true },
  ],
} satisfies AgentRequest;

const QUESTION = {
  kind: 'question',
  text: 'Which database?',
  allowsText: true,
  choices: [
    { n: 1, label: 'SQLite' },
    { n: 2, label: 'Redis' },
    { n: 3, label: 'Files' },
  ],
} satisfies AgentRequest;

function waitForAnswer(onAnswer: jest.Mock, selectedChoiceNumbers: number[], text?: string) {
  return waitFor(() => expect(onAnswer).toHaveBeenCalledWith({ selectedChoiceNumbers, text }));
}

afterEach(() => jest.useRealTimers());

describe('an approval card', () => {
  test('in Demo is marked answered and gets a reply without any connection', async () => {
    const { services } = await renderApp({ seed: { isDemoVisible: true } });
    await openChat('Fix login redirect');

    await pressChoice('1. Yes');

    expect(await screen.findByLabelText(/npm run db:migrate Answered: Yes$/)).toBeOnTheScreen();
    expect(await screen.findByText(/login no longer loops/)).toBeOnTheScreen();
    expect(services.sshClient.record.connectAttemptCount).toBe(0);
  });

  test('ignores a tap in its first half second', async () => {
    const { ask } = await openWorkingChat();
    // React schedules its work with `setImmediate`, and would stall if a faked call were dropped.
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    const onAnswer = await ask(APPROVAL);

    await pressButton('1. Yes');
    await act(() => jest.advanceTimersByTimeAsync(500));
    jest.useRealTimers();
    await pressButton('2. No');

    await waitForAnswer(onAnswer, [2]);
  });

  test('shows the control and bidirectional characters of a command', async () => {
    const { ask } = await openWorkingChat();

    await ask({ ...APPROVAL, approvalDetail: 'echo \u202ehs.txt\rls\x1b[8m' });

    expect(screen.getByText('echo ⟨U+202E⟩hs.txt⟨U+000D⟩ls⟨U+001B⟩[8m')).toBeOnTheScreen();
  });

  test('shows the diff that it is about', async () => {
    const { ask } = await openWorkingChat();

    await ask({ ...APPROVAL, approvalDetailType: 'diff', approvalDetail: '@@ -7 +7 @@\n-a\n+b\n' });

    expect(screen.getByLabelText('Added line 7: b')).toBeOnTheScreen();
  });

  test('shows a plan as a document', async () => {
    const { ask } = await openWorkingChat();

    await ask({ ...APPROVAL, approvalDetailType: 'plan', approvalDetail: '## Steps\n\n1. Test' });

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  });

  test('can be approved only once all of a long command is shown', async () => {
    const { ask } = await openWorkingChat();

    await ask({ ...APPROVAL, approvalDetail: `${'x'.repeat(MAX_EVENT_TEXT_BYTES)}\nrm -rf build` });
    await screen.findByRole('button', { name: '1. Yes', disabled: false });

    expect(screen.getByText(/rm -rf build$/)).toBeOnTheScreen();
  });

  test('cannot be answered while the host is offline', async () => {
    const { ask, services } = await openWorkingChat();
    await ask(APPROVAL);
    await screen.findByRole('button', { name: '1. Yes', disabled: false });

    await act(async () => services.sshClient.setFaults({ isNetworkOff: true }));

    expect(await screen.findByRole('button', { name: '1. Yes', disabled: true })).toBeOnTheScreen();
  });

  test('is marked cancelled when the turn ends without an answer', async () => {
    const { ask, endTurn } = await openWorkingChat();
    await ask(APPROVAL);

    await endTurn();

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('answers its own request when two are open', async () => {
    const { ask } = await openWorkingChat();
    const onFirstAnswer = await ask(APPROVAL);
    const onSecondAnswer = await ask({
      ...APPROVAL,
      text: 'Deploy?',
      choices: [{ n: 1, label: 'Deploy' }],
    });

    await pressChoice('1. Deploy');

    await waitForAnswer(onSecondAnswer, [1]);
    expect(onFirstAnswer).not.toHaveBeenCalled();
  });
});

describe('a question card', () => {
  test('sends each of two questions its own answer, one multi-select and one typed', async () => {
    const { ask } = await openWorkingChat();
    const onSelection = await ask({ ...QUESTION, isMultiSelect: true, allowsText: false });
    const onText = await ask({ ...QUESTION, text: 'Which name?', choices: [] });

    await pressButton('Type an answer');
    await sendMessage('orders');
    await waitForAnswer(onText, [], 'orders');
    await screen.findByLabelText('Which name? Answered: orders');
    await pressChoice('3. Files', 'checkbox');
    await pressChoice('1. SQLite', 'checkbox');
    await pressButton('Send answer');

    await waitForAnswer(onSelection, [1, 3]);
  });

  test('that only the terminal can answer says so and offers no choices', async () => {
    const { ask } = await openWorkingChat();

    await ask({ ...QUESTION, isTerminalOnly: true });

    expect(screen.getByText('Answer on the computer')).toBeOnTheScreen();
    expect(screen.queryByText('SQLite')).toBeNull();
  });
});

describe('the composer', () => {
  test('says which choice a bare number picks, and picks it', async () => {
    const { ask } = await openWorkingChat();
    const onAnswer = await ask(APPROVAL);

    await typeDraft('1');
    expect(screen.getByText('Answering “Yes”')).toBeOnTheScreen();
    await pressButton('Send');

    await waitForAnswer(onAnswer, [1]);
  });

  test('refuses an approval with a note', async () => {
    const { ask } = await openWorkingChat();
    const onAnswer = await ask(APPROVAL);

    await pressButton('Say no with a note');
    await sendMessage('Only the unit tests');

    await waitForAnswer(onAnswer, [2], 'Only the unit tests');
  });

  test('queues a draft that was begun before the question arrived', async () => {
    const { ask } = await openWorkingChat();
    await typeDraft('1');
    const onAnswer = await ask(QUESTION);

    await pressButton('Send');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('leaves a question pending for a slash command', async () => {
    const { ask } = await openWorkingChat();
    const onAnswer = await ask(QUESTION);

    await sendMessage('/context');

    expect(await screen.findByLabelText('Context in use')).toBeOnTheScreen();
    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('sends a message instead of an answer when the user dismisses the notice', async () => {
    const { ask } = await openWorkingChat();
    const onAnswer = await ask(QUESTION);

    await fireEvent.press(screen.getByLabelText('Send as a message instead'));
    await sendMessage('Also update the docs');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(onAnswer).not.toHaveBeenCalled();
  });
});
