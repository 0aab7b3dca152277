import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createAppData } from './appData';
import storedDocuments from './fixtures/formatVersion1.json';

/** The fixture is what the first release stores. It is never regenerated. */
async function loadFormatVersion1() {
  const items = Object.entries(storedDocuments).map(
    ([key, document]) => [key, JSON.stringify(document)] as const,
  );
  const reportError = jest.fn();
  const data = createAppData(createMemoryStorage(new Map(items)), reportError);
  await data.loadAll();
  return { data, reportError };
}

test('opens storage of format version 1 without an error', async () => {
  const { reportError } = await loadFormatVersion1();

  expect(reportError).not.toHaveBeenCalled();
});

test.each(['settings', 'hosts', 'sessions', 'chatPreferences', 'drafts', 'outbox'] as const)(
  'keeps the %s of format version 1',
  async key => {
    const { data } = await loadFormatVersion1();

    expect(data[key].getState()).toMatchObject(storedDocuments[key].data);
  },
);

test('reads the cached messages of format version 1', async () => {
  const { data } = await loadFormatVersion1();

  const events = await data.messageCache.readEvents('host-1/session-1');

  expect(events).toEqual(storedDocuments['messages/host-1/session-1'].data);
});
