import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestStore } from '../../../dev/host/testStore';
import { createRegistration } from '../../../dev/push/testFixtures';
import { MAX_DEVICE_COUNT, RegistrationStore } from './registrationStore';

async function openRegistrationStore(): Promise<RegistrationStore> {
  return new RegistrationStore((await openTestStore()).database);
}

function advanceDays(dayCount: number): void {
  vi.setSystemTime(Date.now() + dayCount * 24 * 60 * 60 * 1000);
  onTestFinished(() => void vi.useRealTimers());
}

test('replaces a device’s registration when its token rotates', async () => {
  const store = await openRegistrationStore();
  store.saveRegistration(createRegistration({ token: 'aa' }));

  store.saveRegistration(createRegistration({ token: 'bb' }));

  expect(store.listRegistrations()).toEqual([createRegistration({ token: 'bb' })]);
});

test('keeps one registration when a reinstalled app brings the same token', async () => {
  const store = await openRegistrationStore();
  store.saveRegistration(createRegistration({ deviceId: 'before' }));

  store.saveRegistration(createRegistration({ deviceId: 'after' }));

  expect(store.listRegistrations()).toMatchObject([{ deviceId: 'after' }]);
});

test('removes only the named device', async () => {
  const store = await openRegistrationStore();
  store.saveRegistration(createRegistration({ deviceId: 'phone', token: 'aa' }));
  store.saveRegistration(createRegistration({ deviceId: 'tablet', token: 'bb' }));

  store.removeDevice('phone');

  expect(store.listRegistrations()).toMatchObject([{ deviceId: 'tablet' }]);
});

test('expires a registration after 30 days', async () => {
  const store = await openRegistrationStore();
  store.saveRegistration(createRegistration());

  advanceDays(30);

  expect(store.listRegistrations()).toEqual([]);
});

test('counts the 30 days from the last renewal', async () => {
  const store = await openRegistrationStore();
  store.saveRegistration(createRegistration());
  advanceDays(29);

  store.saveRegistration(createRegistration());
  advanceDays(29);

  expect(store.listRegistrations()).toHaveLength(1);
});

test.each([
  'https://relay.test/push',
  'http://localhost:8787',
  'http://127.0.0.1:8787',
  'http://[::1]:8787',
])('accepts the relay address %s', async relayUrl => {
  const store = await openRegistrationStore();

  store.saveRegistration(createRegistration({ relayUrl }));

  expect(store.listRegistrations()).toMatchObject([{ relayUrl }]);
});

test.each([
  '',
  'http://relay.test',
  'http://localhost.relay.test',
  'http://localhost@relay.test',
  'http://localhost:99999',
  'ftp://localhost',
])('refuses the relay address "%s"', async relayUrl => {
  const store = await openRegistrationStore();

  const saveRegistration = () => store.saveRegistration(createRegistration({ relayUrl }));

  expect(saveRegistration).toThrow('relayUrl must be an HTTPS address');
});

test('refuses a device past the limit, and keeps the others', async () => {
  const store = await openRegistrationStore();
  for (let index = 0; index < MAX_DEVICE_COUNT; index += 1) {
    store.saveRegistration(createRegistration({ deviceId: `device-${index}`, token: `${index}` }));
  }

  expect(() => store.saveRegistration(createRegistration())).toThrow(
    'registered devices must be at most 32',
  );
  expect(store.listRegistrations()).toHaveLength(MAX_DEVICE_COUNT);
});
