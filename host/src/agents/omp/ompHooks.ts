import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { AgentContext, TerminalHooks } from '../agentContext';
import { statIfExists } from '../optionalFiles';
import { replaceFile } from '../replaceFile';
import { getExtensionSocketPath, getOmpDirectories } from './ompDirectories';

/** The build copies this source beside the bundle. OMP runs TypeScript as it is. */
const SOURCE_URL = new URL('./portholeExtension.ts', import.meta.url);

/** Adds and removes one file in OMP's extension directory; OMP's settings are not touched. */
export function createOmpHooks(context: AgentContext): TerminalHooks {
  const path = join(getOmpDirectories(context).extensions, 'porthole.ts');

  return {
    isEnabled: async () => (await statIfExists(path)) !== undefined,

    async enable() {
      const socketPath = JSON.stringify(getExtensionSocketPath(context));
      const entryPoint = `export default (api: ExtensionApi) => registerPortholeExtension(api, ${socketPath});`;
      await replaceFile(path, `${await readFile(SOURCE_URL, 'utf8')}\n${entryPoint}\n`);
    },

    disable: () => rm(path, { force: true }),
  };
}
