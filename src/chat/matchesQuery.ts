/** Returns whether `text` contains each word of `query`, in any case. */
export function matchesQuery(text: string, query: string): boolean {
  const lowercaseText = text.toLowerCase();
  const words = query.toLowerCase().split(/\s+/);
  return words.every(word => lowercaseText.includes(word));
}
