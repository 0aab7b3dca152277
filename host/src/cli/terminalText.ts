const UNSAFE_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\p{Bidi_Control}]/gu;

/** Makes control and direction characters visible, so that `text` cannot drive or reorder the terminal. */
export function escapeControlCharacters(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replace(
      UNSAFE_CHARACTER_PATTERN,
      character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

/** Aligns `rows` in columns, each cell on one line. */
export function formatTable(rows: string[][]): string {
  const cellRows = rows.map(row =>
    row.map(cell => escapeControlCharacters(cell).replace(/\s+/g, ' ')),
  );
  const widths: number[] = [];
  for (const cells of cellRows) {
    cells.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, cell.length)));
  }
  const formatRow = (cells: string[]) =>
    cells.map((cell, index) => cell.padEnd(widths[index] ?? 0));
  return cellRows.map(cells => formatRow(cells).join('  ').trimEnd()).join('\n');
}
