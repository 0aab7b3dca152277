import type { AgentUpdate } from '@porthole/protocol/sessions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Scenario } from '../../src/demo/scenario';
import type { ScriptedTurn } from '../../src/demo/scriptedTurn';
import type { DeviceName } from '../preview/devices';
import { createScenario } from '../standIns/edgeCaseScenarios';
import { createTestServices, openChat, pressButton, renderApp } from './renderApp';

const CHAT_TITLE = 'Test chat';

/** The sizes that FlashList's Jest set-up reports. */
const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 900;

/** Waits until the chat has loaded and the host's requests can be answered. */
async function openLoadedChat(title: string): Promise<void> {
  await openChat(title);
  await screen.findByLabelText(/^Connected, /);
  await waitFor(() => expect(screen.queryByLabelText('Loading messages')).toBeNull());
}

/** Opens one of the sample chats on a simulated computer. */
export async function openSampleChat(title: string, device?: DeviceName) {
  const app = await renderApp({ seed: { hosts: ['studio'] }, device });
  await openLoadedChat(title);
  return app;
}

/** Opens an idle chat whose agent records each prompt and replies "Done". */
export async function openIdleChat(fields: Partial<Scenario> = {}, device?: DeviceName) {
  const prompts: ScriptedTurn['options']['prompt'][] = [];
  const services = createTestServices({
    chatScenarios: [createScenario('test-chat', CHAT_TITLE, fields)],
    async script(turn) {
      prompts.push(turn.options.prompt);
      await turn.streamText('Done');
    },
  });
  const app = await renderApp({ seed: { hosts: ['studio'] }, services, device });
  await openLoadedChat(CHAT_TITLE);
  return { ...app, prompts, reopenChat: () => openChat(CHAT_TITLE) };
}

/** Opens a chat in the middle of a turn, in which the test plays the agent. */
export async function openWorkingChat(fields: Partial<Scenario> = {}) {
  let running: { turn: ScriptedTurn; endTurn(): void } | undefined;
  const app = await openIdleChat({
    ...fields,
    continueTurn: turn =>
      new Promise((resolve, reject) => {
        running = { turn, endTurn: resolve };
        turn.signal.addEventListener('abort', reject);
      }),
  });
  if (!running) throw new Error('the turn of the scenario has not started');
  const { turn, endTurn } = running;

  return {
    ...app,
    endTurn: () => act(async () => endTurn()),
    emitUpdates: (...updates: AgentUpdate[]) => act(async () => turn.options.emitUpdates(updates)),
    /** Resolves to a mock function that is called with the answer. */
    async ask(request: Parameters<ScriptedTurn['ask']>[0]) {
      const onAnswer = jest.fn();
      const onAbort = jest.fn();
      await act(async () => void turn.ask(request).then(onAnswer, onAbort));
      await screen.findByRole('heading', { name: request.text });
      return onAnswer;
    },
  };
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

export async function typeDraft(text: string): Promise<void> {
  await fireEvent.changeText(getComposer(), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeDraft(text);
  await pressButton('Send');
}

/** Waits out the tap guard of a card, then presses its choice. */
export async function pressChoice(
  name: string,
  role: 'button' | 'checkbox' = 'button',
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function selectMenuAction(title: string): Promise<void> {
  await pressButton('Chat options');
  await fireEvent.press(screen.getByRole('menuitem', { name: title }));
}

/** Reports a scroll position, as the native list would. */
export async function scrollTimeline({
  rowIndex,
  rowCount,
}: {
  rowIndex: number;
  rowCount: number;
}): Promise<void> {
  await fireEvent.scroll(screen.getByTestId('timeline'), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: 400, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: VIEWPORT_HEIGHT },
    },
  });
}
