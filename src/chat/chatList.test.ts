import { type Session, sessionSchema } from '@porthole/protocol';
import { filterChats, getChat, listRecentDirectories, sortChats } from './chatList';

function createSession(fields: Partial<Session>): Session {
  const defaults = { id: 's', title: '', cwd: '/', agent: 'claude', model: '', effort: '', seq: 0 };
  return sessionSchema.parse({ ...defaults, state: 'idle', ...fields });
}

function createChat(fields: Partial<Session>, isPinned = false) {
  const preferences = { isPinned, isMuted: false };
  return getChat({ hostId: 'h', session: createSession(fields), preferences, isOffline: false });
}

test('sorts pinned chats first, then those that need input, then the most recent', () => {
  const chats = [
    createChat({ id: 'older', updatedAt: '2027-01-03T00:00:00.000Z' }),
    createChat({ id: 'newer', updatedAt: '2027-01-04T00:00:00.000Z', state: 'working' }),
    createChat({ id: 'needs-input', updatedAt: '2027-01-02T00:00:00.000Z', state: 'needs_input' }),
    createChat({ id: 'pinned', updatedAt: '2027-01-01T00:00:00.000Z' }, true),
  ];

  const chatIds = sortChats(chats).map(({ chatId }) => chatId);

  expect(chatIds).toEqual(['pinned', 'needs-input', 'newer', 'older']);
});

test('shows a chat of an offline host as disconnected', () => {
  const session = createSession({ state: 'working' });

  const chat = getChat({ hostId: 'h', session, preferences: undefined, isOffline: true });

  expect(chat.state).toBe('disconnected');
});

test('returns the same chat object for an unchanged session', () => {
  const session = createSession({});
  const source = { hostId: 'h', session, preferences: undefined, isOffline: false };

  expect(getChat(source)).toBe(getChat(source));
});

test.each([
  [' LOGIN ', ['login']],
  ['api fix', ['login']],
  ['日本', ['docs']],
  ['.*', []],
  ['', ['login', 'docs']],
])('filters titles and directories by "%s"', (query, expectedIds) => {
  const chats = [
    createChat({ id: 'login', title: 'Fix login', cwd: '/code/api' }),
    createChat({ id: 'docs', title: 'Translate', cwd: '/code/日本' }),
  ];

  expect(filterChats(chats, query).map(({ chatId }) => chatId)).toEqual(expectedIds);
});

test('lists each recent directory once, newest first', () => {
  const sessions = ['/api', '/web', '/api'].map((cwd, index) =>
    createSession({ cwd, updatedAt: new Date(index).toISOString() }),
  );

  expect(listRecentDirectories(sessions)).toEqual(['/api', '/web']);
});
