const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Returns "48 KB" or "2.4 MB", in the decimal units of the system's storage settings. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / KILOBYTE);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}
