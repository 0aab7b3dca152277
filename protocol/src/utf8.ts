const encoder = new TextEncoder();

export function getUtf8ByteCount(text: string): number {
  return encoder.encode(text).length;
}

function getCodePointByteCount(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Returns the longest prefix of `text` that fits `maxByteCount` and ends at a code point boundary. */
export function takeUtf8Prefix(text: string, maxByteCount: number): string {
  const MAX_BYTES_PER_CODE_UNIT = 3;
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxByteCount) return text;

  let byteCount = 0;
  let endIndex = 0;
  for (const character of text) {
    byteCount += getCodePointByteCount(character.codePointAt(0) ?? 0);
    if (byteCount > maxByteCount) break;
    endIndex += character.length;
  }
  return text.slice(0, endIndex);
}

/** Returns the longest suffix of `text` that fits `maxByteCount` and starts at a code point boundary. */
export function takeUtf8Suffix(text: string, maxByteCount: number): string {
  const reverseCodePoints = (value: string) => [...value].reverse().join('');
  const candidate = text.slice(-maxByteCount - 1);
  return reverseCodePoints(takeUtf8Prefix(reverseCodePoints(candidate), maxByteCount));
}
