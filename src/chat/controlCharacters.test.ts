import { cleanTerminalOutput, revealInvisibleCharacters } from './controlCharacters';

describe('cleanTerminalOutput', () => {
  test.each([
    ['earlier redraws of a line', '10%\r50%\r100%\r\nDone', '100%\nDone'],
    ['bells and null bytes', 'a\x07\x00b', 'ab'],
  ])('removes %s', (_name, output, expected) => {
    expect(cleanTerminalOutput(output)).toBe(expected);
  });
});

describe('revealInvisibleCharacters', () => {
  test.each([
    ['a bidirectional override', 'echo \u202etxt.sh', 'echo ⟨U+202E⟩txt.sh'],
    ['a carriage return', 'rm -rf x\rls', 'rm -rf x⟨U+000D⟩ls'],
    ['an escape', '\x1b[8m', '⟨U+001B⟩[8m'],
    ['a zero-width space', 'a\u200bb', 'a⟨U+200B⟩b'],
    ['a no-break space', 'a\u00a0b', 'a⟨U+00A0⟩b'],
    ['a tag character', 'a\u{e0041}', 'a⟨U+E0041⟩'],
  ])('shows %s', (_name, text, expected) => {
    expect(revealInvisibleCharacters(text)).toBe(expected);
  });

  test('leaves visible text, tabs and line breaks alone', () => {
    const text = 'echo "日本 🎯"\n\tls';

    expect(revealInvisibleCharacters(text)).toBe(text);
  });
});
