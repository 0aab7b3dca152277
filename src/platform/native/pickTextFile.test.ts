import { NativeModules } from 'react-native';
import { pickTextFile } from './pickTextFile';

jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {
    pick: jest.fn(),
    releaseSecureAccess: jest.fn(),
  };
  return jest.requireActual('@react-native-documents/picker');
});

const pickerModule = NativeModules.RNDocumentPicker;
const KEY_FILE = { uri: 'file:///documents/id_ed25519', size: 400, type: null };

beforeEach(() => {
  jest.clearAllMocks();
  pickerModule.pick.mockResolvedValue([KEY_FILE]);
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('key text'));
});

test("resolves to the chosen file's text", async () => {
  expect(await pickTextFile()).toBe('key text');
});

test('opens the file in place, so that no copy remains', async () => {
  await pickTextFile();

  expect(pickerModule.pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
});

test('resolves to undefined when the user cancels', async () => {
  pickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickTextFile()).toBeUndefined();
});

test('refuses a large file without reading it', async () => {
  pickerModule.pick.mockResolvedValue([{ ...KEY_FILE, size: 2_000_000 }]);

  await expect(pickTextFile()).rejects.toThrow('larger than 1 MB');
  expect(fetch).not.toHaveBeenCalled();
});

test('releases the file after a failed read', async () => {
  jest.mocked(fetch).mockRejectedValue(new Error('read failed'));

  await expect(pickTextFile()).rejects.toThrow('read failed');
  expect(pickerModule.releaseSecureAccess).toHaveBeenCalledWith([KEY_FILE.uri]);
});
