import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  assertWithinLimit,
  MAX_QUERY_LENGTH,
  MAX_SEARCH_RESULT_COUNT,
  type MethodResult,
} from '@porthole/protocol';
import { listAllFiles, listTrackedFiles } from './listFiles';
import { rankPaths } from './rankPaths';

/** One listing serves the keystrokes of one mention. */
export const LISTING_LIFETIME_MS = 5000;

function findMatches(directory: string, paths: string[], query: string): string[] {
  // The index still lists a file that was deleted from the working tree.
  return rankPaths(paths, query, MAX_SEARCH_RESULT_COUNT).filter(path =>
    existsSync(join(directory, path)),
  );
}

/** Suggests the files of a directory that `.gitignore` does not exclude. */
export class FileSearch {
  private readonly listings = new Map<string, Promise<string[]>>();
  /** Only the latest directory is kept, which bounds the memory. */
  private prefetched: { directory: string; paths: string[] } | undefined;

  constructor(private readonly stateDirectory: string) {}

  async prefetchFiles(directory: string): Promise<void> {
    this.prefetched = { directory, paths: await listTrackedFiles(directory) };
  }

  /** The request that starts a listing gets the prefetched matches at once; later ones wait for it. */
  async searchFiles(directory: string, query: string): Promise<MethodResult<'searchFiles'>> {
    assertWithinLimit('query length', query.length, MAX_QUERY_LENGTH);
    const currentListing = this.listings.get(directory);
    const listing = currentListing ?? this.startListing(directory);
    if (!currentListing && this.prefetched?.directory === directory) {
      const paths = findMatches(directory, this.prefetched.paths, query);
      if (paths.length > 0) return { paths, isPartial: true };
    }
    return { paths: findMatches(directory, await listing, query) };
  }

  private startListing(directory: string): Promise<string[]> {
    const listing = listAllFiles(directory, this.stateDirectory);
    const scheduleRemoval = () =>
      setTimeout(() => this.listings.delete(directory), LISTING_LIFETIME_MS).unref();
    listing.then(scheduleRemoval, scheduleRemoval);
    this.listings.set(directory, listing);
    return listing;
  }
}
