import { delimiter } from 'node:path';
import { THREAD_ID_VARIABLE } from '../agents/codex/threadProcesses';
import { PROCESS_TREE_VARIABLE } from '../processes/processTree';

/** A force quit ends every process that has its chat's value in one of these. */
const AGENT_VARIABLES = [PROCESS_TREE_VARIABLE, THREAD_ID_VARIABLE];
const NPM_VARIABLE_PATTERN = /^(npm_|INIT_CWD$)/;
const NPM_DIRECTORY_PATTERN = /\/(node_modules\/\.bin|node-gyp-bin)$/;

/**
 * Returns `environment` without the variables that would make the daemon part of an agent's process tree,
 * and without what `npm run host` adds, which would disable nvm and give agents Porthole's own tools.
 */
export function createDaemonEnvironment(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const entries = Object.entries(environment).filter(([name]) => !AGENT_VARIABLES.includes(name));
  if (environment.npm_lifecycle_event === undefined) return Object.fromEntries(entries);

  const directories = environment.PATH?.split(delimiter) ?? [];
  return {
    ...Object.fromEntries(entries.filter(([name]) => !NPM_VARIABLE_PATTERN.test(name))),
    PATH: directories.filter(directory => !NPM_DIRECTORY_PATTERN.test(directory)).join(delimiter),
  };
}
