/** Returns `word` as one literal word of a POSIX shell command. */
export function quoteForShell(word: string): string {
  return `'${word.replaceAll("'", `'\\''`)}'`;
}
