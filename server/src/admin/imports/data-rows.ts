import type { Table } from './columns.js';
import type { ImportReport } from './import-report.js';
import { SourceRow } from './source-row.js';

const TOTALS_LABEL_PATTERN = /^(count\W*average\W*totals|(grand |sub-?)?totals?)(: ?[\d,]*)?$/i;
const GENERATED_LABEL_PATTERN = /^generated:? (\d|(on|at|by)\b|\w+,? (\w+ )?\d)/i;
const NUMBER_OR_BLANK_PATTERN = /^[\s$-]*([\d.(][\d\s$.,()%]*)?$/;

/** Returns the rows below the header, without empty rows, repeated headers and report footers. */
export function listDataRows<Field extends string>(
  table: Table<Field>,
  report: ImportReport,
): SourceRow<Field>[] {
  const { sheet, headers, headerRowIndex } = table;
  const mappedIndexes = [...table.columnIndexes.values()];
  const dataRows: SourceRow<Field>[] = [];
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    if (rowIndex <= headerRowIndex || cells.every(isBlank)) {
      continue;
    }
    const row = new SourceRow(rowIndex + 1, cells, table, report);
    const mappedCells = mappedIndexes.map(index => cells[index] ?? '');
    if (isFooter(cells, mappedCells)) {
      row.markSkipped(`report footer "${cells.filter(cell => !isBlank(cell)).join(' ')}"`);
    } else if (mappedCells.every(isBlank)) {
      row.markSkipped('only ignored columns have values');
    } else if (headers.every((header, index) => header === (cells[index]?.trim() ?? ''))) {
      row.markSkipped('repeated header');
    } else if (!cells.slice(headers.length).every(isBlank)) {
      report.errors.push(
        `Row ${row.rowNumber} has ${cells.length} cells, but the header has ${headers.length}. ` +
          'Put quotation marks around a value that contains the separator.',
      );
    } else {
      dataRows.push(row);
    }
  }
  return dataRows;
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/**
 * A footer has its label as its first text, and no other text in a mapped column. So members such
 * as Total Wine are imported, and a remark in an ignored column does not turn a footer into a record.
 */
function isFooter(cells: string[], mappedCells: string[]): boolean {
  const label = cells.find(cell => !NUMBER_OR_BLANK_PATTERN.test(cell)) ?? '';
  return (
    (TOTALS_LABEL_PATTERN.test(label.trim()) || GENERATED_LABEL_PATTERN.test(label.trim())) &&
    mappedCells.every(cell => cell === label || NUMBER_OR_BLANK_PATTERN.test(cell))
  );
}
