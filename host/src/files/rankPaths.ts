function createSubsequencePattern(query: string): RegExp {
  const escapeCharacter = (character: string) => `\\u{${character.codePointAt(0)?.toString(16)}}`;
  // Each step consumes up to the first occurrence of its character, so matching never backtracks far.
  const steps = [...query].map(escapeCharacter).map(character => `[^${character}]*${character}`);
  return new RegExp(`^${steps.join('')}`, 'iu');
}

/** Lower is better: the name starts with the query, the name contains it, the path contains it, or none. */
function getMatchRank(path: string, lowerCaseQuery: string): number {
  const lowerCasePath = path.toLowerCase();
  const nameIndex = lowerCasePath.lastIndexOf('/') + 1;
  if (lowerCasePath.startsWith(lowerCaseQuery, nameIndex)) return 0;
  if (lowerCasePath.includes(lowerCaseQuery, nameIndex)) return 1;
  return lowerCasePath.includes(lowerCaseQuery) ? 2 : 3;
}

/** Returns the best `limit` paths that contain the characters of `query` in order. Shorter paths win ties. */
export function rankPaths(paths: string[], query: string, limit: number): string[] {
  const pattern = createSubsequencePattern(query);
  const lowerCaseQuery = query.toLowerCase();
  const bestMatches: { path: string; score: number }[] = [];

  for (const path of paths) {
    if (!pattern.test(path)) continue;
    const score = getMatchRank(path, lowerCaseQuery) * 2 ** 16 + path.length;
    if (score >= (bestMatches[limit - 1]?.score ?? Infinity)) continue;
    const index = bestMatches.findLastIndex(match => match.score <= score) + 1;
    bestMatches.splice(index, 0, { path, score });
    bestMatches.length = Math.min(bestMatches.length, limit);
  }
  return bestMatches.map(match => match.path);
}
