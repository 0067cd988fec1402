import type { Table } from './columns.js';
import type { ImportReport } from './import-report.js';
import { SourceRow } from './source-row.js';

const TOTALS_LABEL_PATTERN = /^(count\W*average\W*totals|(grand |sub-?)?totals?):?$/i;
const NUMERIC_CELL_PATTERN = /^[\d\s$.,()%+-]+$/;
const GENERATED_FOOTER_PATTERN = /^generated:? (\d|(on|at|by)\b|\w+,? (\w+ )?\d)/i;

/** Returns the rows below the header, without empty rows, repeated headers and report footers. */
export function listDataRows<Field extends string>(
  table: Table<Field>,
  report: ImportReport,
): SourceRow<Field>[] {
  const { sheet, headers, headerRowIndex } = table;
  const dataRows: SourceRow<Field>[] = [];
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    const values = listValues(cells);
    if (rowIndex <= headerRowIndex || values.length === 0) {
      continue;
    }
    const row = new SourceRow(rowIndex + 1, cells, table, report);
    if (isFooter(values)) {
      row.markSkipped(`report footer "${values.join(' ')}"`);
    } else if (headers.every((header, index) => header === (cells[index]?.trim() ?? ''))) {
      row.markSkipped('repeated header');
    } else if (listValues(cells.slice(headers.length)).length > 0) {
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

function listValues(cells: string[]): string[] {
  return cells.map(cell => cell.trim()).filter(cell => cell !== '');
}

/** The whole row must fit, so that members such as Total Wine and Generated Power are imported. */
function isFooter(values: string[]): boolean {
  const [label, ...otherLabels] = values.filter(value => !NUMERIC_CELL_PATTERN.test(value));
  if (label === undefined || otherLabels.length > 0) {
    return false;
  }
  return (
    TOTALS_LABEL_PATTERN.test(label) ||
    (values.length === 1 && GENERATED_FOOTER_PATTERN.test(label))
  );
}
