import { join } from 'node:path';
import { listNamesIfExists, statIfExists } from '../optionalFiles';

const LSP_FILE_NAMES = ['lsp', '.lsp'].flatMap(name =>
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
  ...LSP_FILE_NAMES,
  ...LSP_FILE_NAMES.map(name => `.omp/${name}`),
];

/** Directories whose modules OMP imports at start. */
const MODULE_DIRECTORY_PATHS = ['extensions', 'hooks', 'tools', 'commands', 'plugins'].map(
  name => `.omp/${name}`,
);

async function listExistingFile(path: string): Promise<string[]> {
  return (await statIfExists(path)) ? [path] : [];
}

async function listModules(directory: string): Promise<string[]> {
  const names = await listNamesIfExists(directory);
  return names.filter(name => !name.endsWith('.md')).map(name => join(directory, name));
}

/** Lists the configuration in `cwd` that makes OMP run programs. OMP itself never asks for trust. */
export async function listProgramConfigFiles(cwd: string): Promise<string[]> {
  const pathLists = await Promise.all([
    ...PROGRAM_FILE_PATHS.map(path => listExistingFile(join(cwd, path))),
    ...MODULE_DIRECTORY_PATHS.map(path => listModules(join(cwd, path))),
  ]);
  return pathLists.flat();
}
