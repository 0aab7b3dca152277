import { escapeControlCharacters } from './terminalText';

/** Prints `text` on a terminal, and otherwise `records`, one JSON value a line. */
export function printResult(records: unknown[], text: string): void {
  if (!process.stdout.isTTY) {
    process.stdout.write(records.map(record => `${JSON.stringify(record)}\n`).join(''));
  } else if (text !== '') {
    process.stdout.write(`${escapeControlCharacters(text)}\n`);
  }
}

export function printError(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  process.stderr.write(`porthole: ${escapeControlCharacters(message)}\n`);
}
