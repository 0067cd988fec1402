export function joinLines(lines: string[]): string {
  return lines.map(line => `${line}\n`).join('');
}

/** Returns a heading with a count, then one indented line per item. Returns no lines for no items. */
export function formatSection(heading: string, items: string[]): string[] {
  if (items.length === 0) {
    return [];
  }
  return [`${heading} (${items.length}):`, ...items.map(item => `  ${item}`)];
}

/** Aligns the columns of `rows`, whose first row holds the headers. */
export function formatTable(rows: string[][]): string {
  const [headers = []] = rows;
  const widths = headers.map((_, index) =>
    rows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), 0),
  );
  const paddedRows = rows.map(row => row.map((cell, index) => cell.padEnd(widths[index] ?? 0)));
  return joinLines(paddedRows.map(cells => cells.join('  ').trimEnd()));
}
