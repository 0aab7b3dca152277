import { readFile, stat } from 'node:fs/promises';
import { createTwoFilesPatch, FILE_HEADERS_ONLY } from 'diff';
import { getInputText, type ToolCall } from '../conversation/toolCalls';

const MAX_FILE_BYTES = 4 * 1024 * 1024;
const DIFF_TIMEOUT_MS = 500;

/** Returns an empty string for a file that is new, unreadable, very large or not a regular file. */
async function readCurrentText(path: string): Promise<string> {
  try {
    const stats = await stat(path);
    return stats.isFile() && stats.size <= MAX_FILE_BYTES ? await readFile(path, 'utf8') : '';
  } catch {
    return '';
  }
}

function applyCall(call: ToolCall, currentText: string): { oldText: string; newText: string } {
  if (call.name === 'Write')
    return { oldText: currentText, newText: getInputText(call, 'content') };

  const oldString = getInputText(call, 'old_string');
  const newString = getInputText(call, 'new_string');
  if (oldString === '' || !currentText.includes(oldString)) {
    return { oldText: oldString, newText: newString };
  }
  // A function keeps `$&` and similar sequences in `newString` literal.
  const newText = call.input.replace_all
    ? currentText.replaceAll(oldString, () => newString)
    : currentText.replace(oldString, () => newString);
  return { oldText: currentText, newText };
}

/** Returns the unified diff that an Edit or Write call would apply, or `undefined` when it is too costly. */
export async function createProposedDiff(
  call: ToolCall,
  fileName: string,
): Promise<string | undefined> {
  const { oldText, newText } = applyCall(
    call,
    await readCurrentText(getInputText(call, 'file_path')),
  );
  return createTwoFilesPatch(fileName, fileName, oldText, newText, undefined, undefined, {
    context: 3,
    headerOptions: FILE_HEADERS_ONLY,
    timeout: DIFF_TIMEOUT_MS,
  });
}
