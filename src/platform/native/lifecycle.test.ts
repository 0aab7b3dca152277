import { AppState, DeviceEventEmitter, Linking, type AppStateStatus } from 'react-native';
import { createNativeLifecycle } from './lifecycle';

jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    // The initial state arrives as the first event instead.
    getCurrentState: () => new Promise(() => {}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const LINK = 'porthole://add-host?name=studio';
const HOME_WIFI = { type: 'wifi', isConnected: true, details: { ipAddress: '192.168.1.7' } };
const OFFICE_WIFI = { ...HOME_WIFI, details: { ipAddress: '10.0.0.7' } };
const WEAK_HOME_WIFI = { ...HOME_WIFI, details: { ...HOME_WIFI.details, strength: 20 } };
const CELLULAR = { type: 'cellular', isConnected: true, details: {} };
const OFFLINE = { type: 'none', isConnected: false, details: null };

function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

function countNetworkChanges(states: object[]): number {
  const listener = jest.fn();
  const removeListener = createNativeLifecycle().onNetworkChange(listener);
  states.forEach(state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
  removeListener();
  return listener.mock.calls.length;
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('reports entering and leaving the background, but not the inactive state', () => {
  const listener = jest.fn();
  createNativeLifecycle().onForegroundChange(listener);

  const states: AppStateStatus[] = ['inactive', 'active', 'inactive', 'background', 'active'];
  states.forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ['the initial network', [HOME_WIFI], 0],
  ['a weaker signal', [HOME_WIFI, WEAK_HOME_WIFI], 0],
  ['going offline', [HOME_WIFI, OFFLINE], 0],
  ['rejoining a network', [HOME_WIFI, OFFLINE, HOME_WIFI], 1],
  ['another Wi-Fi network', [HOME_WIFI, OFFICE_WIFI], 1],
  ['a switch to cellular', [HOME_WIFI, CELLULAR], 1],
])('counts network changes for %s', (_description, states, expectedCount) => {
  expect(countNetworkChanges(states)).toBe(expectedCount);
});

test('contacts no server to test internet access', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected fetch'));

  countNetworkChanges([HOME_WIFI, CELLULAR]);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('delivers the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK);

  const link = await new Promise(resolve => createNativeLifecycle().onLinkOpen(resolve));

  expect(link).toBe(LINK);
});

test('keeps a link that arrives before the first listener', () => {
  const lifecycle = createNativeLifecycle();
  const listener = jest.fn();
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: LINK });

  lifecycle.onLinkOpen(listener);

  expect(listener.mock.calls).toEqual([[LINK]]);
});
