import { revealInvisibleCharacters } from '../../chat/controlCharacters';

/** Returns `path` on one line with every character visible. A file name can contain a line break. */
export function formatFilePath(path: string): string {
  return revealInvisibleCharacters(path).replaceAll('\n', '⟨U+000A⟩');
}
