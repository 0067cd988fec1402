import type { Table } from './columns.js';
import { isFooter } from './footers.js';
import type { ImportReport } from './import-report.js';
import { SourceRow } from './source-row.js';

/** Returns the rows below the header, without empty rows, repeated headers and report footers. */
export function listDataRows<Field extends string>(
  table: Table<Field>,
  report: ImportReport,
): SourceRow<Field>[] {
  const { sheet, headers, headerRowIndex } = table;
  const fieldsByIndex = new Map([...table.columnIndexes].map(([field, index]) => [index, field]));
  const lastRowIndex = sheet.rows.findLastIndex(cells => !cells.every(isBlank));
  const dataRows: SourceRow<Field>[] = [];
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    if (rowIndex <= headerRowIndex || cells.every(isBlank)) {
      continue;
    }
    const row = new SourceRow(rowIndex + 1, cells, table, report);
    const filledCells = cells
      .map((cell, index) => ({ text: cell.trim(), field: fieldsByIndex.get(index) }))
      .filter(cell => cell.text !== '');
    if (isFooter(filledCells, rowIndex === lastRowIndex)) {
      row.markSkipped(`report footer "${filledCells.map(cell => cell.text).join(' ')}"`);
    } else if (filledCells.every(cell => cell.field === undefined)) {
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
