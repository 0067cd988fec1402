import { CommandError } from '../command-error.js';
import { MAX_HEADER_ROW_NUMBER } from '../files/file-limits.js';
import { readSheets } from '../files/read-sheets.js';
import type { Sheet } from '../files/sheet.js';
import { normalizeLabel } from './values.js';

export interface ColumnTable<Field extends string> {
  /** The headers that name each field. If a file has several of them, the first listed is read. */
  aliases: Record<Field, string[]>;
  /** A file needs a column for at least one field of each group. */
  requiredGroups: Field[][];
}

/** One `--column FIELD=HEADER` option. */
export interface ColumnOverride {
  field: string;
  header: string;
}

export interface Table<Field extends string> {
  sheet: Sheet;
  headerRowIndex: number;
  headers: string[];
  columnIndexes: Map<Field, number>;
  columns: ColumnTable<Field>;
}

export async function readTable<Field extends string>(
  filePath: string,
  defaultColumns: ColumnTable<Field>,
  overrides: ColumnOverride[],
): Promise<Table<Field>> {
  const columns = applyOverrides(defaultColumns, overrides);
  const sheets = await readSheets(filePath, cells => mapHeaders(cells, columns.aliases).size);
  return findTable(sheets, columns);
}

/** Returns the sheet and header row that name the most fields. Throws if a column is missing. */
function findTable<Field extends string>(
  sheets: Sheet[],
  columns: ColumnTable<Field>,
): Table<Field> {
  const tables = sheets.flatMap(sheet => findHeaderRow(sheet, columns) ?? []).sort(compareTables);
  const completeTables = tables.filter(table => listMissingGroups(table).length === 0);
  if (completeTables.length > 1) {
    const sheetNames = completeTables.map(table => table.sheet.name);
    throw new CommandError(
      `The sheets ${quoteAll(sheetNames)} each have the required columns. ` +
        'Save the one to import as a file of its own.',
    );
  }
  const table = completeTables[0] ?? tables[0];
  if (table === undefined) {
    throw new CommandError('The file is empty.');
  }

  const missingGroups = listMissingGroups(table);
  if (missingGroups.length > 0) {
    throw new CommandError(describeMissingColumns(table, missingGroups));
  }
  checkHeadersAreDistinct(table);
  return table;
}

function listMissingGroups<Field extends string>(table: Table<Field>): Field[][] {
  return table.columns.requiredGroups.filter(
    group => !group.some(field => table.columnIndexes.has(field)),
  );
}

export function describeMissingColumns<Field extends string>(
  { columns, headers, headerRowIndex }: Table<Field>,
  missingGroups: Field[][],
): string {
  const problems = missingGroups.map(group => {
    const aliases = quoteAll(group.flatMap(field => columns.aliases[field]));
    return `No column for ${group.join(' or ')}. Expected a header among ${aliases}.`;
  });
  return (
    `${problems.join('\n')}\nRow ${headerRowIndex + 1} has ${quoteAll(headers)}. ` +
    'Map a column with --column FIELD=HEADER.'
  );
}

export function listIgnoredHeaders(table: Table<string>): string[] {
  const mappedIndexes = new Set(table.columnIndexes.values());
  return table.headers.filter((header, index) => header !== '' && !mappedIndexes.has(index));
}

/** An overridden field is required, and its header stops naming any other field. */
function applyOverrides<Field extends string>(
  columns: ColumnTable<Field>,
  overrides: ColumnOverride[],
): ColumnTable<Field> {
  const overriddenLabels = overrides.map(override => normalizeLabel(override.header));
  const aliases = { ...columns.aliases };
  for (const field of listFields(aliases)) {
    aliases[field] = aliases[field].filter(
      alias => !overriddenLabels.includes(normalizeLabel(alias)),
    );
  }
  const requiredGroups = [...columns.requiredGroups];
  for (const override of overrides) {
    const field = findField(columns.aliases, override.field);
    aliases[field] = [override.header];
    requiredGroups.push([field]);
  }
  return { aliases, requiredGroups };
}

/** `name` is a field's own name or any of its headers. */
function findField<Field extends string>(aliases: Record<Field, string[]>, name: string): Field {
  const fields = listFields(aliases);
  const match = fields.find(field =>
    [field, ...aliases[field]].map(normalizeLabel).includes(normalizeLabel(name)),
  );
  if (match === undefined) {
    throw new CommandError(`--column: unknown field "${name}". Fields: ${fields.join(', ')}.`);
  }
  return match;
}

function findHeaderRow<Field extends string>(
  sheet: Sheet,
  columns: ColumnTable<Field>,
): Table<Field> | undefined {
  return sheet.rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((cells, headerRowIndex) => ({
      sheet,
      headerRowIndex,
      headers: cells.map(cell => cell.trim()),
      columnIndexes: mapHeaders(cells, columns.aliases),
      columns,
    }))
    .filter(table => table.headers.some(header => header !== ''))
    .sort(compareTables)[0];
}

function mapHeaders<Field extends string>(
  headers: string[],
  aliases: Record<Field, string[]>,
): Map<Field, number> {
  const labels = headers.map(normalizeLabel);
  const columnIndexes = new Map<Field, number>();
  for (const field of listFields(aliases)) {
    const label = aliases[field].map(normalizeLabel).find(alias => labels.includes(alias));
    if (label !== undefined) {
      columnIndexes.set(field, labels.indexOf(label));
    }
  }
  return columnIndexes;
}

function checkHeadersAreDistinct({ headers, columnIndexes }: Table<string>): void {
  const labels = headers.map(normalizeLabel);
  for (const index of columnIndexes.values()) {
    const lastIndex = labels.findLastIndex(label => label === labels[index]);
    if (lastIndex !== index) {
      throw new CommandError(
        `Columns ${index + 1} and ${lastIndex + 1} are both named "${headers[index]}". ` +
          'Rename the one to ignore.',
      );
    }
  }
}

/** A title such as "Event, Gala" can name as many fields as a short header, but not the required ones. */
function compareTables(first: Table<string>, second: Table<string>): number {
  return (
    second.columnIndexes.size - first.columnIndexes.size ||
    listMissingGroups(first).length - listMissingGroups(second).length
  );
}

function listFields<Field extends string>(aliases: Record<Field, string[]>): Field[] {
  return Object.keys(aliases) as Field[];
}

function quoteAll(values: string[]): string {
  return values.map(value => JSON.stringify(value)).join(', ');
}
