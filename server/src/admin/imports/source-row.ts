import { CommandError } from '../command-error.js';
import { unescapeCell } from '../files/csv.js';
import { describeMissingColumns, type Table } from './columns.js';
import type { ImportReport } from './import-report.js';
import { CellError } from './values.js';

const MAX_QUOTED_LENGTH = 80;
/** Longer than any field's maximum. It bounds the time that a parser's patterns can take. */
const MAX_CELL_LENGTH = 2_000;

type CellParser<Value> = (cell: string) => Value;

/**
 * One data row of a file. Its read methods return `undefined` for a field that the file does not
 * give, which a merge leaves alone, and `null` for a blank cell, which clears the field.
 */
export class SourceRow<Field extends string> {
  hasErrors = false;

  constructor(
    readonly rowNumber: number,
    private readonly cells: string[],
    private readonly table: Table<Field>,
    private readonly report: ImportReport,
  ) {}

  hasColumn(field: Field): boolean {
    return this.table.columnIndexes.has(field);
  }

  /** A field whose column is absent counts as blank. */
  areBlank(fields: Field[]): boolean {
    return fields.every(field => this.getCell(field) === '');
  }

  /** Throws unless the file has a column for each of `fields`, which creating a record requires. */
  requireColumnsToCreate(fields: Field[]): void {
    const missingGroups = fields.filter(field => !this.hasColumn(field)).map(field => [field]);
    if (missingGroups.length > 0) {
      throw new CommandError(
        `Row ${this.rowNumber} is a new record.\n${describeMissingColumns(this.table, missingGroups)}`,
      );
    }
  }

  /** An unreadable value stops the import. */
  readCell<Value>(field: Field, parseCell: CellParser<Value>): Value | null | undefined {
    return this.applyParser(field, parseCell, problem => this.addError(field, problem));
  }

  /** An unreadable or blank value stops the import. */
  readRequiredCell<Value>(field: Field, parseCell: CellParser<Value>): Value | undefined {
    const value = this.readCell(field, parseCell);
    if (value === null) {
      this.addError(field, 'is blank, but a value is required');
    }
    return value ?? undefined;
  }

  /** An unreadable value is left out with a warning. */
  readCellOrWarn<Value>(field: Field, parseCell: CellParser<Value>): Value | null | undefined {
    return this.applyParser(field, parseCell, problem =>
      this.addWarning(field, `${problem} and was left out`),
    );
  }

  /** `problem` completes a sentence that starts with the cell's value. */
  addError(field: Field, problem: string): void {
    this.hasErrors = true;
    this.report.errors.push(`${this.describeCell(field)} ${problem}.`);
  }

  addWarning(field: Field, problem: string): void {
    this.report.warnings.push(`${this.describeCell(field)} ${problem}.`);
  }

  addReviewItem(message: string): void {
    this.report.reviewItems.push(`Row ${this.rowNumber}: ${message}`);
  }

  markSkipped(reason: string): void {
    this.report.skippedRows.push(`Row ${this.rowNumber}: ${reason}.`);
  }

  private applyParser<Value>(
    field: Field,
    parseCell: CellParser<Value>,
    onProblem: (problem: string) => void,
  ): Value | null | undefined {
    if (!this.hasColumn(field)) {
      return undefined;
    }
    const cell = this.getCell(field);
    if (cell.length > MAX_CELL_LENGTH) {
      onProblem(`is too long, at ${cell.length} characters`);
      return undefined;
    }
    try {
      return cell === '' ? null : parseCell(cell);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      onProblem(error.message);
      return undefined;
    }
  }

  private getColumnIndex(field: Field): number {
    return this.table.columnIndexes.get(field) ?? -1;
  }

  private getCell(field: Field): string {
    return unescapeCell(this.cells[this.getColumnIndex(field)]?.trim() ?? '');
  }

  private describeCell(field: Field): string {
    const header = this.table.headers[this.getColumnIndex(field)] ?? field;
    const cell = this.getCell(field);
    const excerpt = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
    return `Row ${this.rowNumber}, column "${header}": ${JSON.stringify(excerpt)}`;
  }
}
