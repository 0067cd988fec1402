import { isDeepStrictEqual } from 'node:util';
import type { SourceRow } from './source-row.js';

type RowReporter<Field extends string> = Pick<
  SourceRow<Field>,
  'rowNumber' | 'markSkipped' | 'addError'
>;

export interface MatchRule<Row, Stored> {
  /** Null if the rule does not apply to `row`. */
  getRowKey: (row: Row) => string | null;
  /** Null if the rule does not apply to `record`. */
  getStoredKey: (record: Stored) => string | null;
  /** A further condition on a row and a record whose keys are equal. */
  isMatch?: (row: Row, record: Stored) => boolean;
}

/** Joins `parts` into a key that ignores letter case, repeated spaces and the style of punctuation. */
export function buildMatchKey(...parts: (string | null | undefined)[]): string {
  return parts
    .join('\t')
    .toLowerCase()
    .replace(/ {2,}/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-');
}

/** Items whose key is null are omitted. Each group keeps the order of `items`. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string | null,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) {
      continue;
    }
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return groups;
}

/**
 * Pairs rows with stored records, one to one. Each rule applies to what the earlier rules left
 * unpaired. Rows with equal keys take the records with that key in the order of `records`.
 */
export function matchRows<Row, Stored>(
  rows: Row[],
  records: Stored[],
  rules: MatchRule<Row, Stored>[],
): Map<Row, Stored> {
  const matches = new Map<Row, Stored>();
  const unmatchedRecords = new Set(records);
  for (const { getRowKey, getStoredKey, isMatch } of rules) {
    if (matches.size === rows.length || unmatchedRecords.size === 0) {
      break;
    }
    const groups = groupByKey([...unmatchedRecords], getStoredKey);
    for (const row of rows) {
      const key = matches.has(row) ? null : getRowKey(row);
      const candidates: Stored[] = key === null ? [] : (groups.get(key) ?? []);
      const record = candidates.find(candidate => isMatch?.(row, candidate) ?? true);
      if (record !== undefined) {
        matches.set(row, record);
        unmatchedRecords.delete(record);
        candidates.splice(candidates.indexOf(record), 1);
      }
    }
  }
  return matches;
}

/**
 * Returns `rows` with each key once. A repeat with the same values is skipped. A repeat with other
 * values is an error in the column of `keyField`, because the file does not say which is right.
 */
export function removeRepeatedRows<
  Field extends string,
  Row extends { source: RowReporter<Field> },
>(rows: Row[], keyField: Field, getKey: (row: Row) => string | null): Row[] {
  const repeatedRows = new Set<Row>();
  for (const [first, ...repeats] of groupByKey(rows, getKey).values()) {
    for (const row of repeats) {
      repeatedRows.add(row);
      if (isDeepStrictEqual({ ...row, source: null }, { ...first, source: null })) {
        row.source.markSkipped(`same as row ${first.source.rowNumber}`);
      } else {
        row.source.addError(
          keyField,
          `is also in row ${first.source.rowNumber}, with other values`,
        );
      }
    }
  }
  return rows.filter(row => !repeatedRows.has(row));
}
