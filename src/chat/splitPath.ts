/** Splits `path` after its last slash. A directory keeps its trailing slash in `name`. */
export function splitPath(path: string): { directory: string; name: string } {
  const nameIndex = path.lastIndexOf('/', path.length - 2) + 1;
  return { directory: path.slice(0, Math.max(0, nameIndex - 1)), name: path.slice(nameIndex) };
}
