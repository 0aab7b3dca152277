import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  openIdleChat,
  openSampleChat,
  openWorkingChat,
  scrollTimeline,
  sendMessage,
} from '../../../dev/testing/chatDriver';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { ScriptedSession } from '../../demo/scriptedSession';

function createReplies(count: number) {
  return Array.from({ length: count }, (_, index) => ({ agent: `Reply ${index + 1}` }));
}

afterEach(() => jest.restoreAllMocks());

describe('a tool run', () => {
  test('folds three commands and an edit into one line that expands to four steps', async () => {
    await openSampleChat('Fix login redirect');
    await scrollTimeline({ rowIndex: 0, rowCount: 8 });
    const stepName = /, (Done|Exit 1|\d+ added, \d+ removed)$/;
    const querySteps = () =>
      within(screen.getByTestId('timeline')).queryAllByRole('button', { name: stepName });
    expect(querySteps()).toHaveLength(0);

    await pressButton('Ran 3 commands · edited 1 file');

    expect(querySteps()).toHaveLength(4);
  });

  test('opens a command into its output without escapes', async () => {
    const output = '\x1b[32m10%\r100%\x1b[0m';
    await openIdleChat({ history: [{ step: { type: 'command', label: 'make', output } }] });

    await pressButton('Ran 1 command');
    await pressButton('make, Done');

    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  test('opens an edit into a line-numbered diff', async () => {
    const diff = '@@ -12 +12 @@\n-old\n+new\n';
    await openIdleChat({
      history: [{ step: { type: 'edit', label: 'a.ts', path: 'a.ts', diff } }],
    });

    await pressButton('Edited 1 file');
    await pressButton('a.ts, 1 added, 1 removed');

    expect(await screen.findByLabelText('Removed line 12: old')).toBeOnTheScreen();
  });
});

test('the activity line names the running step', async () => {
  const { emitUpdates } = await openWorkingChat();

  await emitUpdates({
    type: 'step',
    step: { stepId: 's', type: 'command', label: 'npm test', status: 'running' },
  });

  expect(await screen.findByRole('progressbar', { name: 'npm test' })).toBeOnTheScreen();
});

test('a provider error is shown in the chat', async () => {
  await openIdleChat({ history: [{ error: 'You’ve reached your usage limit.' }] });

  expect(screen.getByText('You’ve reached your usage limit.')).toBeOnTheScreen();
});

test('a long press copies a message', async () => {
  const { services } = await openIdleChat({ history: [{ user: 'Ship it' }] });

  await fireEvent(within(screen.getByTestId('timeline')).getByText('Ship it'), 'longPress');

  expect(services.record.copiedTexts).toEqual(['Ship it']);
});

describe('a follow-up sent during a turn', () => {
  test('is queued and reaches the agent when the turn ends', async () => {
    const { endTurn, prompts } = await openWorkingChat();
    await sendMessage('Then deploy');
    await screen.findByText('Queued');

    await endTurn();

    await waitFor(() => expect(prompts).toMatchObject([{ text: 'Then deploy' }]));
    await waitFor(() => expect(screen.queryByText('Queued')).toBeNull());
  });

  test('can be withdrawn', async () => {
    await openWorkingChat();
    await sendMessage('Then deploy');

    await pressButton('Withdraw');

    await waitFor(() => expect(screen.queryByText('Then deploy')).toBeNull());
  });

  test('waits after Stop until the user sends it', async () => {
    const { prompts } = await openWorkingChat();
    await sendMessage('Then deploy');
    await screen.findByText('Queued');
    await pressButton('Stop');
    await screen.findByText('Paused');
    expect(prompts).toEqual([]);

    await pressButton('Send now');

    await waitFor(() => expect(prompts).toMatchObject([{ text: 'Then deploy' }]));
  });
});

test('a message that the host has not acknowledged can be discarded while offline', async () => {
  const { services } = await openIdleChat();
  await act(async () => services.sshClient.setFaults({ isDroppingPackets: true }));
  await sendMessage('Never mind');
  await act(async () => services.sshClient.setFaults({ isNetworkOff: true }));
  await screen.findByText('Sends when connected');

  await pressButton('Discard');
  await pressButton('Discard message');

  await waitFor(() => expect(screen.queryByText('Never mind')).toBeNull());
});

test('Retry sends an unconfirmed message to the agent again', async () => {
  const { prompts } = await openIdleChat();
  jest.spyOn(ScriptedSession.prototype, 'sendPrompt').mockRejectedValueOnce(new Error('EPIPE'));
  await sendMessage('Deploy');
  await screen.findByText('May not have arrived');

  await pressButton('Retry');

  await waitFor(() => expect(prompts).toMatchObject([{ text: 'Deploy' }]));
});

describe('scrolling', () => {
  test('up offers a jump to the end, until it is used', async () => {
    await openIdleChat({ history: createReplies(50) });
    await scrollTimeline({ rowIndex: 43, rowCount: 52 });
    await scrollTimeline({ rowIndex: 20, rowCount: 52 });

    await pressButton('Jump to the end');

    expect(screen.queryByRole('button', { name: 'Jump to the end' })).toBeNull();
  });

  test('to the start loads the earlier messages', async () => {
    await openIdleChat({ history: createReplies(110) });
    expect(screen.getByLabelText('Loading earlier messages')).toBeOnTheScreen();

    await scrollTimeline({ rowIndex: 0, rowCount: 102 });

    await waitFor(() => expect(screen.queryByLabelText('Loading earlier messages')).toBeNull());
  });
});

test('a search result opens its chat at the highlighted message', async () => {
  await renderApp({ seed: { hosts: ['edgeCases'] } });
  await pressButton('Search');
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'Answer 41.');

  await pressButton(/^In /);

  expect(await screen.findByTestId('highlighted-row')).toHaveTextContent('Answer 41.');
});
