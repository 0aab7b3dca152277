import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { createTwoFilesPatch, FILE_HEADERS_ONLY } from 'diff';
import { getStringArgument, type ToolCall } from './ompMessages';

const MAX_PREVIEW_FILE_BYTES = 1024 * 1024;
const DIFF_TIMEOUT_MS = 200;

/** One file and one or more `@@:find` and `@@:rep` pairs, in OMP's default edit format. */
const OPEN_PATTERN = /^@@:open (.+)\n/;
const FIND_HEADER = '@@:find\n';
const REPLACE_HEADER = '\n@@:rep\n';
/** The first file of each text format: default, hashline and `apply_patch`. */
const EDIT_PATH_PATTERN = /^(?:@@:open (.+)|\[(.+)#\w{4}\]|\*\*\* \w+ File: (.+))$/m;

interface Replacement {
  oldText: string;
  newText: string;
}

export function createUnifiedDiff(
  path: string,
  oldText: string,
  newText: string,
): string | undefined {
  const options = { context: 3, headerOptions: FILE_HEADERS_ONLY, timeout: DIFF_TIMEOUT_MS };
  return createTwoFilesPatch(path, path, oldText, newText, undefined, undefined, options);
}

/**
 * Returns the text of a small regular file, '' for a missing one, and otherwise `undefined`. It is
 * synchronous so that a request reaches the chat before the event that closes it.
 */
export function readPreviewFile(path: string): string | undefined {
  try {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) return '';
    return stats.isFile() && stats.size <= MAX_PREVIEW_FILE_BYTES
      ? readFileSync(path, 'utf8')
      : undefined;
  } catch {
    return undefined;
  }
}

export function findEditedPath(call: ToolCall): string | undefined {
  const [, ...paths] = EDIT_PATH_PATTERN.exec(getStringArgument(call, 'input') ?? '') ?? [];
  return getStringArgument(call, 'path') ?? paths.find(path => path !== undefined);
}

function parseReplacementPair(pair: string): Replacement | undefined {
  const [oldText, newText, ...extraParts] = pair.split(REPLACE_HEADER);
  if (!oldText || newText === undefined || extraParts.length > 0) return undefined;
  const hasOtherOperation = /^\\*@@:/m.test(oldText) || /^\\*@@:/m.test(newText);
  return hasOtherOperation ? undefined : { oldText, newText: newText.replace(/\n+$/, '') };
}

/** Returns `undefined` unless `call` consists only of single literal replacements in one file. */
function parseReplacements(call: ToolCall): Replacement[] | undefined {
  const oldText = getStringArgument(call, 'old_string');
  const newText = getStringArgument(call, 'new_string');
  if (oldText && newText !== undefined) return [{ oldText, newText }];

  const input = getStringArgument(call, 'input') ?? '';
  if (!OPEN_PATTERN.test(input)) return undefined;
  const [preamble, ...pairs] = input.replace(OPEN_PATTERN, '').split(FIND_HEADER);
  const replacements = pairs.flatMap(pair => parseReplacementPair(pair) ?? []);
  return preamble === '' && replacements.length === pairs.length ? replacements : undefined;
}

function applyReplacements(fileText: string, replacements: Replacement[]): string | undefined {
  let text = fileText;
  for (const { oldText, newText } of replacements) {
    const parts = text.split(oldText);
    if (parts.length !== 2) return undefined;
    text = parts.join(newText);
  }
  return text;
}

/** Returns the diff that `call` would apply, or `undefined` when that cannot be predicted exactly. */
export function previewEdit(call: ToolCall, cwd: string): string | undefined {
  const path = findEditedPath(call);
  if (path === undefined) return undefined;
  const oldText = readPreviewFile(resolve(cwd, path));
  if (oldText === undefined) return undefined;

  const replacements = parseReplacements(call);
  const newText =
    call.name === 'write'
      ? getStringArgument(call, 'content')
      : replacements && applyReplacements(oldText, replacements);
  return newText === undefined ? undefined : createUnifiedDiff(path, oldText, newText);
}
