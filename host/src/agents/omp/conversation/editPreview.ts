import { resolve } from 'node:path';
import { readPreviewFile } from '../../filePreview';
import { createUnifiedDiff } from '../../unifiedDiff';
import { getStringArgument, type ToolCall } from './ompMessages';

/** One file and one or more `@@:find` and `@@:rep` pairs, in OMP's default edit format. */
const OPEN_PATTERN = /^@@:open (.+)\n/;
const FIND_HEADER = '@@:find\n';
const REPLACE_HEADER = '\n@@:rep\n';
/** The first file of each text format: default, hashline and `apply_patch`. */
const EDIT_PATH_PATTERN = /^(?:@@:open (.+)|\[(.+)#\w{4}\]|\*\*\* \w+ File: (.+))$/m;

/** OMP gives these a meaning of its own: a home directory, a URL, an archive's member or a database's table. */
const SPECIAL_PATH_PATTERN = /^[~@[]|:/;

interface Replacement {
  oldText: string;
  newText: string;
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
  const input = getStringArgument(call, 'input');
  if (input === undefined) {
    const oldText = getStringArgument(call, 'old_string');
    const newText = getStringArgument(call, 'new_string');
    const isOnlyReplacement = oldText && newText !== undefined && !('edits' in call.arguments);
    return isOnlyReplacement ? [{ oldText, newText }] : undefined;
  }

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
  // With both arguments, the user's edit mode decides which one OMP applies.
  if ('input' in call.arguments && 'path' in call.arguments) return undefined;
  const path = findEditedPath(call);
  if (path === undefined || SPECIAL_PATH_PATTERN.test(path)) return undefined;
  const oldText = readPreviewFile(resolve(cwd, path));
  if (oldText === undefined) return undefined;

  const replacements = parseReplacements(call);
  const newText =
    call.name === 'write'
      ? getStringArgument(call, 'content')
      : replacements && applyReplacements(oldText, replacements);
  return newText === undefined ? undefined : createUnifiedDiff(path, oldText, newText);
}
