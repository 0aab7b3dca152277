import { hasSystemErrorCode } from '../systemErrors';
import { EXIT_FAILURE } from './exitCodes';
import { printError } from './output';

/** The codes of a full disk or quota. SQLite reports the last three as "disk I/O error". */
const NO_SPACE_CODES = [
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
  'SQLITE_FULL',
  'SQLITE_IOERR_SHMOPEN',
  'SQLITE_IOERR_SHMSIZE',
  'SQLITE_IOERR_WRITE',
];

/** Prints the error that ended a command, and sets the exit code. */
export function reportFailure(error: unknown): void {
  process.exitCode = EXIT_FAILURE;
  if (hasSystemErrorCode(error, ...NO_SPACE_CODES)) {
    printError(`The disk can’t be written to (${error.message}). Check that it has free space.`);
  } else {
    printError(error);
  }
}
