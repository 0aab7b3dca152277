import { PermissionsAndroid, Platform } from 'react-native';
import type { SshConnectOptions } from '../../ssh/sshClient';
import { addLocalNetworkRequest } from './localNetwork';

const CONNECT_OPTIONS: SshConnectOptions = {
  address: 'studio.example',
  port: 22,
  username: 'me',
  loadCredential: jest.fn(),
  verifyHostKey: jest.fn(),
  answerPrompts: jest.fn(),
  onBanner: jest.fn(),
  signal: new AbortController().signal,
};

function createClient(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  const connect = jest.fn();
  const client = addLocalNetworkRequest({
    connect,
    parsePrivateKey: jest.fn(),
    generateKeyPair: jest.fn(),
  });
  return { client, connect, requestPermission };
}

afterEach(() => jest.restoreAllMocks());

test('requests nothing before the first connection', () => {
  expect(createClient(37).requestPermission).not.toHaveBeenCalled();
});

test('requests local network access once on Android 17', async () => {
  const { client, requestPermission } = createClient(37);

  await client.connect(CONNECT_OPTIONS);
  await client.connect(CONNECT_OPTIONS);

  expect(requestPermission.mock.calls).toEqual([['android.permission.ACCESS_LOCAL_NETWORK']]);
});

test('connects although the user refuses', async () => {
  const { client, connect, requestPermission } = createClient(37);
  requestPermission.mockResolvedValue('denied');

  await client.connect(CONNECT_OPTIONS);

  expect(connect).toHaveBeenCalledWith(CONNECT_OPTIONS);
});

test('requests again after a request that could not be shown', async () => {
  const { client, requestPermission } = createClient(37);
  requestPermission.mockRejectedValueOnce(new Error('not attached to an Activity'));

  await client.connect(CONNECT_OPTIONS);
  await client.connect(CONNECT_OPTIONS);

  expect(requestPermission).toHaveBeenCalledTimes(2);
});

test('requests nothing on Android 16', async () => {
  const { client, requestPermission } = createClient(36);

  await client.connect(CONNECT_OPTIONS);

  expect(requestPermission).not.toHaveBeenCalled();
});
