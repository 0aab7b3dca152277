import { Buffer } from '@craftzdog/react-native-buffer';

function createSliceMethod(encoding: string) {
  return function (this: Buffer, start?: number, end?: number): string {
    return this.toString(encoding, start, end);
  };
}

function createWriteMethod(encoding: string) {
  return function (this: Buffer, text: string, offset = 0, length = this.length - offset): number {
    return this.write(text, offset, length, encoding);
  };
}

/** Adds the undocumented members of Node's `Buffer` that ssh2 uses. */
export function addNodeBufferMembers(): void {
  Object.assign(Buffer.prototype, {
    utf8Slice: createSliceMethod('utf8'),
    latin1Slice: createSliceMethod('latin1'),
    hexSlice: createSliceMethod('hex'),
    base64Slice: createSliceMethod('base64'),
    utf8Write: createWriteMethod('utf8'),
    latin1Write: createWriteMethod('latin1'),
  });
  // ssh2 makes views with `new Buffer[Symbol.species](…)`. Where Hermes lacks the symbol, both that
  // read and this definition use the key "undefined".
  Object.defineProperty(Buffer, Symbol.species, { value: Buffer, configurable: true });
}
