import { fileURLToPath } from 'node:url';
import { bundleHost, type BundleSources, RELEASE_SOURCES } from '../../host/scripts/bundle.js';

export type HostAgents = 'scripted' | 'real';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const SOURCES: Record<HostAgents, BundleSources> = {
  scripted: { entryPoint: resolvePath('./scriptedMain.ts'), assetPaths: [] },
  real: RELEASE_SOURCES,
};

const builds = new Map<HostAgents, Promise<string>>();

/**
 * Bundles the session manager once per process, and returns its entry file. Every file is named by its
 * content, so parallel builds and later edits never change a build that is in use.
 */
export function buildHost(agents: HostAgents): Promise<string> {
  const build =
    builds.get(agents) ??
    bundleHost({
      ...SOURCES[agents],
      // Inside the workspace, where the external packages resolve.
      outputDirectory: resolvePath('../../host/build'),
      entryName: `${agents}-[hash]`,
    });
  builds.set(agents, build);
  return build;
}
