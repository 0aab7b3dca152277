import { listEntryPaths, statIfExists } from './optionalFiles';

/** Lists the JSON Lines files in the subdirectories of `rootDirectory`, which has one for each project. */
export async function listTranscriptPaths(rootDirectory: string): Promise<string[]> {
  const projectDirectories = await listEntryPaths(rootDirectory);
  const pathLists = await Promise.all(projectDirectories.map(listEntryPaths));
  return pathLists.flat().filter(path => path.endsWith('.jsonl'));
}

/** Opens no transcript. One that the agent deletes during the listing is left out. */
export async function listTranscriptsNewestFirst(
  rootDirectory: string,
): Promise<{ path: string; modifiedAt: Date }[]> {
  const paths = await listTranscriptPaths(rootDirectory);
  const files = await Promise.all(
    paths.map(async path => ({ path, stats: await statIfExists(path) })),
  );
  return files
    .flatMap(({ path, stats }) => (stats ? [{ path, modifiedAt: stats.mtime }] : []))
    .sort((first, second) => second.modifiedAt.getTime() - first.modifiedAt.getTime());
}
