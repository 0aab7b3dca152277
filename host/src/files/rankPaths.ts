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
  // An accented letter can be one code point or two, and macOS programs write the second form.
  const normalizedQuery = query.normalize();
  const needsNormalization = /\P{ASCII}/u.test(query);
  const pattern = createSubsequencePattern(normalizedQuery);
  const lowerCaseQuery = normalizedQuery.toLowerCase();
  const bestMatches: { path: string; score: number }[] = [];
  let maxScore = Infinity;

  for (const path of paths) {
    // A score is at least the path's length, so most paths need no matching for a short query.
    if (path.length >= maxScore) continue;
    const text = needsNormalization ? path.normalize() : path;
    if (!pattern.test(text)) continue;
    const score = getMatchRank(text, lowerCaseQuery) * 2 ** 16 + path.length;
    if (score >= maxScore) continue;
    const index = bestMatches.findLastIndex(match => match.score <= score) + 1;
    bestMatches.splice(index, 0, { path, score });
    bestMatches.length = Math.min(bestMatches.length, limit);
    maxScore = bestMatches[limit - 1]?.score ?? Infinity;
  }
  return bestMatches.map(match => match.path);
}
