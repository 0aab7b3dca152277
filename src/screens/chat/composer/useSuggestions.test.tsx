import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { advanceTime, startApp } from '../../../../dev/jest/testApp';
import type { TestComputer } from '../../../../dev/jest/testComputer';
import { DEFAULT_CHAT_PREFERENCES, getChat } from '../../../chat/chatList';
import { findCompletionTarget } from '../../../chat/completion';
import { AppStoresContext } from '../../../stores/AppStoresProvider';
import { useSuggestions } from './useSuggestions';

type SearchHandler = NonNullable<TestComputer['handlerOverrides']['searchFiles']>;

/** The host answers the first search partially, and later ones with `searchAllFiles`. */
async function renderFileSuggestions(searchAllFiles: SearchHandler) {
  const { app, computer } = await startApp();
  computer.handlerOverrides.searchFiles = jest
    .fn(searchAllFiles)
    .mockReturnValueOnce({ paths: ['tracked.ts'], isPartial: true });
  const hostId = await app.addTrustedHost();
  const session = computer.getSession();
  const preferences = DEFAULT_CHAT_PREFERENCES;
  const chat = getChat({ hostId, session, preferences, isOffline: false });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppStoresContext value={app}>{children}</AppStoresContext>
  );

  const { result } = await renderHook(() => useSuggestions(chat, findCompletionTarget('@t', 2)), {
    wrapper,
  });
  await act(() => advanceTime());
  await act(() => advanceTime());
  return { app, result };
}

test('replaces partial file matches with the complete ones', async () => {
  const paths = ['tracked.ts', 'untracked.ts'];

  const { result } = await renderFileSuggestions(() => ({ paths }));

  expect(result.current.map(({ title }) => title)).toEqual(paths);
});

test('does not reconnect ahead of the backoff when the link is lost after partial file matches', async () => {
  const { app } = await renderFileSuggestions(() => new Promise(() => {}));
  const reconnectHost = jest.spyOn(app.actions, 'reconnectHost').mockImplementation(() => {});

  await act(async () => {
    app.ssh.setFaults({ isNetworkOff: true });
    await advanceTime();
  });

  expect(reconnectHost).not.toHaveBeenCalled();
});
