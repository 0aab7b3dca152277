import type { MethodResult } from '@porthole/protocol';
import { useMemo, useState } from 'react';
import { useHostRequest } from '../../hooks/useHostRequest';
import { parseTypedPath } from './directoryPaths';

export type DirectoryEntry = MethodResult<'listDirectory'>['entries'][number];

function filterEntries(entries: DirectoryEntry[], query: string, areHiddenShown: boolean) {
  const lowercaseQuery = query.toLowerCase();
  const includesHidden = areHiddenShown || query.startsWith('.');
  return entries.filter(
    ({ name }) =>
      (includesHidden || !name.startsWith('.')) && name.toLowerCase().includes(lowercaseQuery),
  );
}

/** Holds the directory that the user is browsing, and its entries after filtering. */
export function useDirectoryBrowser(hostId: string, homeDirectory: string, initialPath: string) {
  const [requestedPath, setRequestedPath] = useState(initialPath);
  // `undefined` while the filter field is closed.
  const [filterText, setFilterText] = useState<string>();
  const [areHiddenShown, setAreHiddenShown] = useState(false);
  const listing = useHostRequest(hostId, 'listDirectory', { path: requestedPath });
  const query = filterText?.trim() ?? '';

  const entries = useMemo(
    () => filterEntries(listing.data?.entries ?? [], query, areHiddenShown),
    [listing.data, query, areHiddenShown],
  );

  return {
    listing,
    path: listing.data?.path ?? requestedPath,
    entries,
    filterText,
    setFilterText,
    query,
    /** The absolute path that the filter's text names, if it is a path. */
    typedPath: parseTypedPath(query, homeDirectory),
    areHiddenShown,
    toggleHidden: () => setAreHiddenShown(!areHiddenShown),
    openDirectory(path: string) {
      setRequestedPath(path);
      setFilterText(undefined);
    },
  };
}

export type DirectoryBrowser = ReturnType<typeof useDirectoryBrowser>;
