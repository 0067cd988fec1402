import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../database/queries.js';
import type { TenantWrite } from '../../database/tenant-write.js';
import type { Tenant } from '../../tenants/tenant-schemas.js';
import type { ColumnOverride, ColumnTable } from './columns.js';
import type { ImportReport, RecordCounts } from './import-report.js';
import type { SourceRow } from './source-row.js';

/** Rows per statement, and per progress message. It bounds the memory that one statement takes. */
const BATCH_SIZE = 5_000;

export interface ImportOptions {
  column?: ColumnOverride[];
  dryRun?: boolean;
  event?: string;
  closeMissing?: boolean;
}

export interface ImportJob {
  tenant: Tenant;
  options: ImportOptions;
  report: ImportReport;
  reportProgress: (message: string) => void;
}

export interface MergePlan {
  counts: RecordCounts;
  /** Lines of the summary that only this record type has. */
  summaryLines?: string[];
  applyChanges: (write: TenantWrite) => Promise<void>;
}

/** The part of the import pipeline that is particular to one record type. */
export interface Importer<Field extends string, Row> {
  /** The plural name that starts the summary. */
  label: string;
  columns: ColumnTable<Field>;
  /** The tables that `applyChanges` writes. */
  tableNames: string[];
  /** Returns null for a row that it has skipped or reported as an error. */
  parseRow: (source: SourceRow<Field>, job: ImportJob) => Row | null;
  /** Compares `rows` with the stored records. It writes nothing, so a dry run ends with it. */
  planMerge: (database: Queryable, rows: Row[], job: ImportJob) => Promise<MergePlan>;
}

/** A record before and after a merge. `stored` is undefined if the file introduces the record. */
export interface Merge<Value> {
  stored: Value | undefined;
  merged: Value;
}

/** The records to write. Unchanged records are omitted, to keep them out of the change feeds. */
export interface Changes<Value> {
  created: Value[];
  updated: Value[];
}

export function collectChanges<Value>(
  merges: Merge<Value>[],
  isUnchanged: (stored: Value, merged: Value) => boolean = isDeepStrictEqual,
): Changes<Value> & { counts: RecordCounts } {
  const created: Value[] = [];
  const updated: Value[] = [];
  for (const { stored, merged } of merges) {
    if (stored === undefined) {
      created.push(merged);
    } else if (!isUnchanged(stored, merged)) {
      updated.push(merged);
    }
  }
  const unchanged = merges.length - created.length - updated.length;
  return {
    created,
    updated,
    counts: { created: created.length, updated: updated.length, unchanged },
  };
}

/** Returns `fileValue`, or `storedValue` if the file has no column for the field. */
export function chooseValue<Value>(
  fileValue: Value | null | undefined,
  storedValue: Value | null | undefined,
): Value | null {
  return fileValue === undefined ? (storedValue ?? null) : fileValue;
}

/** Yields `items` in batches and, if there are several, reports progress after each. */
export function* iterateBatches<Item>(
  items: Item[],
  action: string,
  job: ImportJob,
): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    yield batch;
    if (items.length > BATCH_SIZE) {
      job.reportProgress(`${action} ${startIndex + batch.length} of ${items.length} rows`);
    }
  }
}
