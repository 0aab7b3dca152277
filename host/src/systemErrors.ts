/** Returns true when `error` is a Node system error with one of `codes`, such as `ENOENT`. */
export function hasSystemErrorCode(error: unknown, ...codes: string[]): error is Error {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
