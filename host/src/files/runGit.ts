import { execFile } from 'node:child_process';
import { HostError } from '@porthole/protocol';

const TIMEOUT_MS = 30_000;
const DEFAULT_MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const FILTER_KEY_PATTERN = /^filter\..+\.(clean|process|required)$/;

/** A larger file counts as binary, so that its lines are never read. */
export const MAX_TEXT_FILE_BYTES = 16 * 1024 * 1024;

type GitConfig = Record<string, string>;

const BASE_CONFIG: GitConfig = {
  'core.fsmonitor': 'false',
  'core.hooksPath': '/dev/null',
  'core.quotePath': 'false',
  'core.bigFileThreshold': String(MAX_TEXT_FILE_BYTES),
};

interface GitOptions {
  /** Overrides the repository's configuration. */
  config?: GitConfig;
  maxOutputBytes?: number;
}

export interface GitResult {
  stdout: string;
  stderr: string;
  exitCode: number;
  /** True when git was stopped at `maxOutputBytes`. */
  isTruncated: boolean;
}

/** Variables carry the configuration because `-c` cannot express a key that contains `=`. */
function createGitEnvironment(config: GitConfig): NodeJS.ProcessEnv {
  const { PATH, HOME, XDG_CONFIG_HOME } = process.env;
  const entries = Object.entries({ ...BASE_CONFIG, ...config });
  const environment: NodeJS.ProcessEnv = {
    PATH,
    HOME,
    XDG_CONFIG_HOME,
    LC_ALL: 'C',
    GIT_OPTIONAL_LOCKS: '0',
    GIT_LITERAL_PATHSPECS: '1',
    // A partial clone would otherwise fetch missing objects, through programs that it names.
    GIT_ALLOW_PROTOCOL: '',
    GIT_CONFIG_COUNT: String(entries.length),
  };
  entries.forEach(([key, value], index) => {
    environment[`GIT_CONFIG_KEY_${index}`] = key;
    environment[`GIT_CONFIG_VALUE_${index}`] = value;
  });
  return environment;
}

/** Runs git without a shell, locks, hooks or a file system monitor. It resolves for any exit code. */
export function runGit(
  directory: string,
  args: string[],
  { config = {}, maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES }: GitOptions = {},
): Promise<GitResult> {
  const options = {
    cwd: directory,
    env: createGitEnvironment(config),
    maxBuffer: maxOutputBytes,
    timeout: TIMEOUT_MS,
  };
  return new Promise((resolve, reject) => {
    execFile('git', args, options, (error, stdout, stderr) => {
      if (error?.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
        resolve({ stdout, stderr, exitCode: 0, isTruncated: true });
      } else if (error?.code === 'ENOENT') {
        reject(new HostError('git_failed', 'Git isn’t installed on this computer.'));
      } else if (error && typeof error.code !== 'number') {
        reject(
          new HostError('git_failed', `Git didn’t finish within ${TIMEOUT_MS / 1000} seconds.`),
        );
      } else {
        resolve({ stdout, stderr, exitCode: Number(error?.code ?? 0), isTruncated: false });
      }
    });
  });
}

export function assertGitSucceeded({ exitCode, stderr }: GitResult, maxExitCode = 0): void {
  if (exitCode > maxExitCode) throw new HostError('git_failed', `Git failed: ${stderr.trim()}`);
}

export function isOutsideRepository({ stderr }: GitResult): boolean {
  return /not a git repository|must be run in a work tree/.test(stderr);
}

/** Returns the NUL-terminated fields of git's `-z` output, without an unterminated last one. */
export function splitFields(output: string): string[] {
  return output.split('\0').slice(0, -1);
}

/** Returns the configuration that turns off every clean filter, which no flag of git does. */
export async function createFilterOverrides(directory: string): Promise<GitConfig> {
  const result = await runGit(directory, ['config', '--list', '--name-only', '-z']);
  assertGitSucceeded(result);
  const filterKeys = splitFields(result.stdout).filter(key => FILTER_KEY_PATTERN.test(key));
  return Object.fromEntries(filterKeys.map(key => [key, '']));
}
