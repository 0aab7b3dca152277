/** Only a system shell is left out of what the user approves, because the model can name any program. */
const SHELL_WRAPPER_PATTERN =
  /^(?:\/usr(?:\/local)?|\/opt\/homebrew)?\/bin\/(?:ba|z)?sh -l?c (.+)$/s;

/** A single-quoted, double-quoted or bare part of a shell word. Parts must be adjacent. */
const WORD_PART_PATTERN = /'([^']*)'|"((?:\\.|[^"\\])*)"|([^\s'"\\]+)/gsy;

/** Returns the script of `/bin/bash -lc 'script'`, and any other command unchanged. */
export function unwrapShellCommand(command: string): string {
  const quotedScript = SHELL_WRAPPER_PATTERN.exec(command)?.[1];
  if (quotedScript === undefined) return command;

  const parts = [...quotedScript.matchAll(WORD_PART_PATTERN)];
  const isSingleWord = parts.map(([part]) => part).join('') === quotedScript;
  if (!isSingleWord) return command;
  return parts
    .map(
      ([, singleQuoted, doubleQuoted, bare]) =>
        singleQuoted ?? bare ?? doubleQuoted?.replace(/\\(["\\$`])/g, '$1'),
    )
    .join('');
}
