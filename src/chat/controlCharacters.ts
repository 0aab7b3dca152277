const CONTROL_CHARACTER_PATTERN = /(?![\t\n])\p{Cc}/gu;

/** Characters that draw nothing, pass for a space, or reorder the text around them. */
const INVISIBLE_CHARACTER_PATTERN =
  /(?![\t\n ])[\p{C}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Keeps only the last redraw of each line of `output`. The host has removed the ANSI escapes. */
export function cleanTerminalOutput(output: string): string {
  return output
    .split('\n')
    .map(line => line.split('\r').filter(Boolean).at(-1) ?? '')
    .join('\n')
    .replace(CONTROL_CHARACTER_PATTERN, '');
}

/** Replaces each invisible character of `text` with its code point, such as `⟨U+202E⟩`. */
export function revealInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, character => {
    const codePoint = character.codePointAt(0) ?? 0;
    return `⟨U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}⟩`;
  });
}
