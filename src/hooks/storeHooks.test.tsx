import { HostError } from '@porthole/protocol';
import { act, renderHook } from '@testing-library/react-native';
import { advanceTime, startApp, startConnectedApp, type TestApp } from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';
import { AppStoresContext } from '../stores/AppStoresProvider';
import { useChatSections, useNeedsInputCount } from './useChats';
import { useHostRequest, useMessageSearch } from './useHostRequest';
import { useApprovalDetail, useTranscript } from './useTranscript';

async function renderStoreHook<Result>(app: TestApp, useHook: () => Result) {
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }) => <AppStoresContext value={app}>{children}</AppStoresContext>,
  });
  await act(() => advanceTime());
  return result;
}

/** Runs `change` and lets its effects reach React. */
function applyChange(change: () => unknown, durationMs = 0): Promise<void> {
  return act(async () => {
    await change();
    await advanceTime(durationMs);
  });
}

test('shows cached chats as disconnected while the network is off', async () => {
  const { app } = await startConnectedApp();
  const sections = await renderStoreHook(app, useChatSections);

  await applyChange(() => app.ssh.setFaults({ isNetworkOff: true }));

  expect(sections.current[0]?.chats).toMatchObject([{ state: 'disconnected' }]);
});

test('counts the chats that need input, muted or not', async () => {
  const { app, computer, chat } = await startConnectedApp();
  app.actions.setChatMuted(chat, true);
  const needsInputCount = await renderStoreHook(app, useNeedsInputCount);

  await applyChange(computer.requestApproval);

  expect(needsInputCount.current).toBe(1);
});

test('does not render a transcript’s reader for a streamed delta', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await app.openChat(chat);
  const useCountedTranscript = jest.fn(useTranscript);
  await renderStoreHook(app, () => useCountedTranscript(chat));
  useCountedTranscript.mockClear();

  await applyChange(() => computer.emitUpdates({ type: 'textDelta', text: 'Hello' }));

  expect(app.getPartialText(chat)).toBe('Hello');
  expect(useCountedTranscript).not.toHaveBeenCalled();
});

test('repeats a host request that failed offline once the host reconnects', async () => {
  const { app, hostId } = await startConnectedApp();
  app.ssh.dropConnections();
  await advanceTime();
  const request = await renderStoreHook(app, () =>
    useHostRequest(hostId, 'listModels', { agent: 'claude' }),
  );
  expect(request.current.errorMessage).toContain('not connected');

  await act(() => advanceTime(1000));

  expect(request.current.data?.models).toHaveLength(2);
});

test('finds messages on one host when the search fails on another', async () => {
  const { app, computer, laptop } = await startApp();
  laptop.handlerOverrides.searchMessages = () => {
    throw new HostError('storage_failed', 'the index is unreadable');
  };
  const hostId = await app.addTrustedHost();
  const laptopId = await app.addTrustedHost({ address: 'laptop.local' });
  await computer.appendReplies(1);
  const search = await renderStoreHook(app, () => useMessageSearch(' Reply '));

  await act(() => advanceTime(200));

  expect(search.current.data).toMatchObject({
    hits: [{ hostId, chatId: SESSION_ID, seq: 1 }],
    failedHostIds: [laptopId],
  });
});

test('loads every page of a long approval', async () => {
  const { app, computer, chat } = await startConnectedApp();
  const approvalDetail = '0123456789'.repeat(60_000);
  await computer.emitUpdates({
    type: 'request',
    requestId: 'long',
    request: { kind: 'approval', text: 'Run?', choices: [], approvalDetail },
  });
  const [approval] = computer.readEvents().filter(event => event.kind === 'approval');
  if (!approval?.hasMoreApprovalDetail) throw new Error('the approval must span several pages');

  const detail = await renderStoreHook(app, () => useApprovalDetail(chat, approval));

  expect(detail.current).toMatchObject({ text: approvalDetail, isComplete: true });
});
