import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quoteForShell } from '../../shellQuoting';
import { unwrapShellCommand } from './shellCommand';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const script = fc.string({ unit: fc.constantFrom(...'a \n"\'\\$`;|&<>'), minLength: 1 });

test('unwraps any script that is quoted as Codex quotes it', () => {
  const property = fc.property(script, text => {
    const singleQuoted = `'${text.replaceAll("'", `'"'"'`)}'`;
    const doubleQuoted = `"${text.replace(/["\\$`]/g, '\\$&')}"`;

    expect(unwrapShellCommand(`/bin/bash -lc ${singleQuoted}`)).toBe(text);
    expect(unwrapShellCommand(`/bin/bash -lc ${doubleQuoted}`)).toBe(text);
  });

  fc.assert(property);
});

test('keeps a command whole when any argument follows the script', () => {
  const property = fc.property(script, script, (text, argument) => {
    const command = `/bin/bash -lc ${quoteForShell(text)} ${quoteForShell(argument)}`;

    expect(unwrapShellCommand(command)).toBe(command);
  });

  fc.assert(property);
});
