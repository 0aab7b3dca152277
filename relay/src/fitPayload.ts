import { MAX_PUSH_PAYLOAD_BYTES, type PushPayload } from '@porthole/protocol';

/** Covers what APNs adds to the four fields: the `aps` keys, the sound and a 64-byte thread id. */
const ENVELOPE_BYTES = 192;
const MAX_TITLE_BYTES = 512;
const ELLIPSIS = '…';
const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/gu;

const segmenter = new Intl.Segmenter();

function getJsonByteCount(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Shortens `text` until it takes at most `maxByteCount` bytes as a JSON string, quotes included. */
function truncateJsonString(text: string, maxByteCount: number): string {
  // A provider's JSON parser may refuse the escape sequence of an unpaired surrogate.
  const wellFormedText = text.replace(UNPAIRED_SURROGATE_PATTERN, '\uFFFD');
  if (getJsonByteCount(wellFormedText) <= maxByteCount) return wellFormedText;

  let byteCount = getJsonByteCount(ELLIPSIS);
  let endIndex = 0;
  for (const codePoint of wellFormedText) {
    byteCount += getJsonByteCount(codePoint) - getJsonByteCount('');
    if (byteCount > maxByteCount) break;
    endIndex += codePoint.length;
  }
  // One visible character, such as a flag, can span several code points.
  const characterStartIndex = segmenter.segment(wellFormedText).containing(endIndex)?.index;
  return wellFormedText.slice(0, characterStartIndex) + ELLIPSIS;
}

/** Shortens the title and the text so that the serialized payload fits both providers' limit. */
export function fitPayload(payload: PushPayload): PushPayload {
  const title = truncateJsonString(payload.title, MAX_TITLE_BYTES);
  const otherByteCount = getJsonByteCount({ ...payload, title, text: '' }) + ENVELOPE_BYTES;
  const text = truncateJsonString(payload.text, MAX_PUSH_PAYLOAD_BYTES - otherByteCount);
  return { ...payload, title, text };
}
