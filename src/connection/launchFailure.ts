import type { ConnectionFailure } from './connectionState';

const COMMAND_NOT_FOUND_EXIT_CODE = 127;
const MAX_ERROR_OUTPUT_LENGTH = 300;

/** The launcher itself failed at a line number, or a native module was built for another Node. */
const NODE_FAILURE_PATTERN = /porthole: (line )?\d+: |NODE_MODULE_VERSION|ERR_DLOPEN_FAILED/;
/** tcsh exits with 1 for a missing command, and so does Node for a missing entry file. */
const MISSING_FILE_PATTERN = /porthole: Command not found|Cannot find module/;

/** Explains why the connect command ended before its handshake. */
export function classifyLaunchFailure(
  exitCode: number | undefined,
  stderr: string,
): ConnectionFailure {
  if (exitCode === undefined) return { status: 'disconnected' };
  if (NODE_FAILURE_PATTERN.test(stderr)) return { status: 'node_missing' };
  if (exitCode === COMMAND_NOT_FOUND_EXIT_CODE || MISSING_FILE_PATTERN.test(stderr)) {
    return { status: 'session_manager_missing' };
  }
  const errorOutput = stderr.trim().split('\n').at(-1)?.slice(0, MAX_ERROR_OUTPUT_LENGTH);
  return { status: 'session_manager_failed', errorOutput };
}
