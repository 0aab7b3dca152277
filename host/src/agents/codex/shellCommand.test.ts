import { expect, test } from 'vitest';
import { unwrapShellCommand } from './shellCommand';

test.each([
  ['/bin/bash -lc ls', 'ls'],
  ["/bin/zsh -lc 'echo hi > a.txt'", 'echo hi > a.txt'],
  [`/usr/bin/bash -c "echo 'a' "'$HOME'`, "echo 'a' $HOME"],
  [String.raw`/bin/sh -c "printf \"a\\n\""`, String.raw`printf "a\n"`],
  ["/bin/bash -lc 'first\nsecond'", 'first\nsecond'],
])('unwraps %j', (command, expectedScript) => {
  expect(unwrapShellCommand(command)).toBe(expectedScript);
});

test.each([
  ['a shell outside the system directories', "/tmp/bin/bash -lc 'ls'"],
  ['arguments after the script', "/bin/bash -lc 'eval $0' 'rm file'"],
  ['an unclosed quote', "/bin/bash -lc 'ls"],
  ['no shell', 'git status'],
])('keeps a command with %s whole', (_description, command) => {
  expect(unwrapShellCommand(command)).toBe(command);
});
