import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { assertWithinLimit, MAX_QUERY_LENGTH, MAX_SEARCH_RESULT_COUNT } from '@porthole/protocol';
import { rankPaths } from './rankPaths';
import { assertGitSucceeded, isOutsideRepository, runGit, splitFields } from './runGit';

/** One listing serves the keystrokes of one mention. */
export const LISTING_LIFETIME_MS = 5000;
const LIST_UNTRACKED = ['ls-files', '--others', '--exclude-standard', '-z'];

/** Without a repository there is rarely a `.gitignore` that excludes these large trees. */
const PLAIN_DIRECTORY_EXCLUDES = [
  '--exclude=node_modules/',
  '--exclude=.*/',
  '--exclude=/Library/',
];

/** Suggests the files of a directory that `.gitignore` does not exclude. */
export class FileSearch {
  private readonly listings = new Map<string, Promise<string[]>>();

  constructor(private readonly stateDirectory: string) {}

  async searchFiles(directory: string, query: string): Promise<string[]> {
    assertWithinLimit('query length', query.length, MAX_QUERY_LENGTH);
    const paths = rankPaths(await this.getListing(directory), query, MAX_SEARCH_RESULT_COUNT);
    // The index still lists a file that was deleted from the working tree.
    return paths.filter(path => existsSync(join(directory, path)));
  }

  private getListing(directory: string): Promise<string[]> {
    const cachedListing = this.listings.get(directory);
    if (cachedListing) return cachedListing;

    const listing = this.listFiles(directory);
    const scheduleRemoval = () =>
      setTimeout(() => this.listings.delete(directory), LISTING_LIFETIME_MS).unref();
    listing.then(scheduleRemoval, scheduleRemoval);
    this.listings.set(directory, listing);
    return listing;
  }

  private async listFiles(directory: string): Promise<string[]> {
    const result = await runGit(directory, [...LIST_UNTRACKED, '--cached', '--deduplicate']);
    if (isOutsideRepository(result)) return this.listPlainDirectory(directory);
    assertGitSucceeded(result);
    return splitFields(result.stdout);
  }

  /** Git applies `.gitignore` to any directory when it is given an empty repository to compare with. */
  private async listPlainDirectory(directory: string): Promise<string[]> {
    const emptyRepository = join(this.stateDirectory, 'empty.git');
    if (!existsSync(emptyRepository))
      await runGit(this.stateDirectory, ['init', '--bare', '--template=', emptyRepository]);
    const result = await runGit(directory, [
      `--git-dir=${emptyRepository}`,
      '--work-tree=.',
      ...LIST_UNTRACKED,
      ...PLAIN_DIRECTORY_EXCLUDES,
    ]);
    assertGitSucceeded(result);
    return splitFields(result.stdout);
  }
}
