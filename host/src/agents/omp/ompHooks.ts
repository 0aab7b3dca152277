import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AgentContext, TerminalHooks } from '../agentContext';
import { getExtensionSocketPath, getOmpDirectories } from './ompDirectories';
import { statIfExists } from '../optionalFiles';

/** The build copies this source beside the bundle. OMP runs TypeScript as it is. */
const SOURCE_URL = new URL('./portholeExtension.ts', import.meta.url);

/** Adds and removes one file in OMP's extension directory; OMP's settings are not touched. */
export function createOmpHooks(context: AgentContext): TerminalHooks {
  const directory = getOmpDirectories(context).extensions;
  const path = join(directory, 'porthole.ts');

  return {
    isEnabled: async () => (await statIfExists(path)) !== undefined,

    async enable() {
      const socketPath = JSON.stringify(getExtensionSocketPath(context));
      const entryPoint = `export default (api: ExtensionApi) => registerPortholeExtension(api, ${socketPath});`;
      // A terminal that is starting must never load a half-written file.
      const temporaryPath = `${path}.${process.pid}.tmp`;
      await mkdir(directory, { recursive: true });
      await writeFile(temporaryPath, `${await readFile(SOURCE_URL, 'utf8')}\n${entryPoint}\n`);
      await rename(temporaryPath, path);
    },

    disable: () => rm(path, { force: true }),
  };
}
