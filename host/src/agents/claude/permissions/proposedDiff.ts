import { isAbsolute } from 'node:path';
import { readPreviewFile } from '../../filePreview';
import { createUnifiedDiff } from '../../unifiedDiff';
import { getInputText, type ToolCall } from '../conversation/toolCalls';

function createEditDiff(call: ToolCall, fileName: string, currentText = ''): string | undefined {
  const oldString = getInputText(call, 'old_string');
  const newString = getInputText(call, 'new_string');
  const replacesAll = Boolean(call.input.replace_all);
  if (oldString === '' || !currentText.includes(oldString)) {
    // Without the file's text, the two strings still describe one replacement, but not several.
    return replacesAll ? undefined : createUnifiedDiff(fileName, oldString, newString);
  }

  // A function keeps `$&` and similar sequences in `newString` literal.
  const newText = replacesAll
    ? currentText.replaceAll(oldString, () => newString)
    : currentText.replace(oldString, () => newString);
  return createUnifiedDiff(fileName, currentText, newText);
}

/** Returns the unified diff that an Edit or Write call would apply, or `undefined` when that is not known. */
export function createProposedDiff(call: ToolCall, fileName: string): string | undefined {
  const path = getInputText(call, 'file_path');
  const currentText = isAbsolute(path) ? readPreviewFile(path) : undefined;
  if (call.name === 'Edit') return createEditDiff(call, fileName, currentText);
  if (currentText === undefined) return undefined;
  return createUnifiedDiff(fileName, currentText, getInputText(call, 'content'));
}
