import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { AgentContext } from '../agentContext';

export interface OmpDirectories {
  extensions: string;
  /** One subdirectory of transcripts for each working directory. */
  sessions: string;
  /** One file for each terminal, which names the transcript that it opened last. */
  breadcrumbs: string;
  /** One `<pid>.ready` file for each running session process. */
  processMarkers: string;
}

/** Returns OMP's directories for the profile and XDG variables of the user's login shell. */
export function getOmpDirectories({
  environment,
  homeDirectory,
}: Pick<AgentContext, 'environment' | 'homeDirectory'>): OmpDirectories {
  const profile = environment.OMP_PROFILE;
  const profilePath = profile && profile !== 'default' ? join('profiles', profile) : '';
  const rootDirectory = join(homeDirectory, environment.PI_CONFIG_DIR || '.omp', profilePath);
  const customAgentDirectory = profilePath ? undefined : environment.PI_CODING_AGENT_DIR;
  const agentDirectory = customAgentDirectory || join(rootDirectory, 'agent');

  /** OMP uses an XDG directory only once `omp config init-xdg` has created it. */
  function findXdgDirectory(baseDirectory: string | undefined): string | undefined {
    if (!baseDirectory || customAgentDirectory) return undefined;
    const directory = join(baseDirectory, 'omp', profilePath);
    return existsSync(directory) ? directory : undefined;
  }

  const xdgDataDirectory = findXdgDirectory(environment.XDG_DATA_HOME);
  const xdgStateDirectory = findXdgDirectory(environment.XDG_STATE_HOME);
  return {
    extensions: join(agentDirectory, 'extensions'),
    sessions: join(xdgDataDirectory ?? agentDirectory, 'sessions'),
    breadcrumbs: join(xdgStateDirectory ?? agentDirectory, 'terminal-sessions'),
    processMarkers: join(xdgStateDirectory ?? rootDirectory, 'debug'),
  };
}

/** The Unix socket on which the daemon accepts connections from the extension. */
export function getExtensionSocketPath({
  stateDirectory,
}: Pick<AgentContext, 'stateDirectory'>): string {
  return join(stateDirectory, 'omp.sock');
}
