import { once } from 'events';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { text as readText } from 'stream/consumers';
import { TcpSocketStream } from './tcpSocketStream';

jest.mock('react-native-tcp-socket', () => {
  jest.requireActual('react-native').NativeModules.TcpSockets = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    connect: jest.fn(),
    setNoDelay: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  };
  return jest.requireActual('react-native-tcp-socket');
});

const socketModule = NativeModules.TcpSockets;

function emitNativeEvent(eventName: string, fields: object = {}): void {
  const [id] = socketModule.connect.mock.lastCall;
  DeviceEventEmitter.emit(eventName, { id, ...fields });
}

function openConnectedStream(): TcpSocketStream {
  const stream = new TcpSocketStream('studio.example', 22);
  emitNativeEvent('connect', { connection: {} });
  return stream;
}

beforeEach(() => jest.clearAllMocks());

test('passes on each write without waiting for the previous acknowledgement', () => {
  const stream = openConnectedStream();

  ['length', 'payload', 'tag'].forEach(part => stream.write(part));

  expect(socketModule.write).toHaveBeenCalledTimes(3);
});

test('delivers the bytes that arrived before the server closed the socket', async () => {
  const stream = openConnectedStream();

  emitNativeEvent('data', { data: btoa('reason') });
  emitNativeEvent('end');

  expect(await readText(stream)).toBe('reason');
});

test('refuses a write after the server closed the socket, while bytes are unread', async () => {
  const stream = openConnectedStream();
  emitNativeEvent('data', { data: btoa('reason') });
  emitNativeEvent('end');

  stream.write('late');

  expect(socketModule.write).not.toHaveBeenCalled();
  expect(await once(stream, 'error')).toEqual([new Error('the socket is closed')]);
});

test('sets no option on a socket that connects after it was destroyed', () => {
  new TcpSocketStream('studio.example', 22).destroy();

  emitNativeEvent('connect', { connection: {} });

  expect(socketModule.setNoDelay).not.toHaveBeenCalled();
});

test("emits the native socket's error", async () => {
  const stream = openConnectedStream();

  emitNativeEvent('error', { error: 'Connection reset' });

  expect(await once(stream, 'error')).toEqual([new Error('Connection reset')]);
});
