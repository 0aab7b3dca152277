import type { SlashCommand } from '@porthole/protocol';

/** The word before the caret that a suggestion would replace. */
export interface CompletionTarget {
  kind: 'command' | 'file';
  /** The word without its leading `/` or `@`. */
  query: string;
  startIndex: number;
  endIndex: number;
}

const MAX_WORD_LENGTH = 200;

export function findCompletionTarget(
  text: string,
  caretIndex: number,
): CompletionTarget | undefined {
  const endIndex = Math.min(caretIndex, text.length);
  const recentText = text.slice(Math.max(0, endIndex - MAX_WORD_LENGTH), endIndex);
  const word = recentText.split(/\s/).at(-1) ?? '';
  const target = { query: word.slice(1), startIndex: endIndex - word.length, endIndex };

  if (word === text && /^\/[^/]*$/.test(word)) return { kind: 'command', ...target };
  if (word.startsWith('@')) return { kind: 'file', ...target };
  return undefined;
}

export function applyCompletion(text: string, target: CompletionTarget, word: string): string {
  const textAfter = text.slice(target.endIndex).replace(/^ /, '');
  return `${text.slice(0, target.startIndex)}${word} ${textAfter}`;
}

/** Returns the commands whose name contains `query`, those that start with it first. */
export function filterCommands(commands: readonly SlashCommand[], query: string): SlashCommand[] {
  const getMatchIndex = ({ name }: SlashCommand) => name.toLowerCase().indexOf(query.toLowerCase());
  return [
    ...commands.filter(command => getMatchIndex(command) === 0),
    ...commands.filter(command => getMatchIndex(command) > 0),
  ];
}
