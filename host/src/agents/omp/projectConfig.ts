import { realpath } from 'node:fs/promises';
import { join } from 'node:path';
import type { AgentContext } from '../agentContext';
import { listAncestors } from '../ancestorDirectories';
import { listEntryPaths, statIfExists } from '../optionalFiles';

/** These define language servers and debug adapters. */
const SERVER_FILE_NAMES = ['lsp', '.lsp', 'dap', '.dap'].flatMap(name =>
  ['json', 'yaml', 'yml'].map(extension => `${name}.${extension}`),
);

/** Files that name programs to start or modules to load, or that change when OMP asks. */
const PROGRAM_FILE_PATHS = [
  '.omp/config.yml',
  '.omp/config.yaml',
  '.omp/settings.json',
  '.omp/mcp.json',
  '.omp/.mcp.json',
  'mcp.json',
  '.mcp.json',
  '.claude/mcp.json',
  '.claude/.mcp.json',
  '.codex/config.toml',
  'opencode.json',
  'opencode.jsonc',
  '.opencode/opencode.json',
  '.opencode/opencode.jsonc',
  ...SERVER_FILE_NAMES,
  ...SERVER_FILE_NAMES.map(name => `.omp/${name}`),
];

/** Directories whose modules OMP imports at start. */
const MODULE_DIRECTORY_PATHS = ['extensions', 'hooks', 'tools', 'commands'].map(
  name => `.omp/${name}`,
);

/** OMP also looks for this one above the working directory, up to the home directory. */
const PLUGIN_DIRECTORY_PATH = '.omp/plugins';

async function listExistingFile(path: string): Promise<string[]> {
  return (await statIfExists(path)) ? [path] : [];
}

/** A directory is a module whatever its name, because OMP imports its index file. */
async function isMarkdownFile(path: string): Promise<boolean> {
  return path.endsWith('.md') && Boolean((await statIfExists(path))?.isFile());
}

async function listModules(directory: string): Promise<string[]> {
  const modulePaths: string[] = [];
  for (const path of await listEntryPaths(directory)) {
    if (!(await isMarkdownFile(path))) modulePaths.push(path);
  }
  return modulePaths;
}

/** Lists the configuration that makes OMP run programs in `cwd`. OMP itself never asks for trust. */
export async function listProgramConfigFiles(
  { homeDirectory }: Pick<AgentContext, 'homeDirectory'>,
  cwd: string,
): Promise<string[]> {
  // `cwd` is canonical, so it is compared with the canonical home directory.
  const homeAncestors = listAncestors(await realpath(homeDirectory));
  const pluginDirectories = listAncestors(cwd)
    .filter(directory => !homeAncestors.includes(directory))
    .map(directory => join(directory, PLUGIN_DIRECTORY_PATH));

  const pathLists = await Promise.all([
    ...PROGRAM_FILE_PATHS.map(path => listExistingFile(join(cwd, path))),
    ...MODULE_DIRECTORY_PATHS.map(path => listModules(join(cwd, path))),
    ...pluginDirectories.map(listModules),
  ]);
  return pathLists.flat();
}
