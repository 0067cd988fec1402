import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../database/queries.js';
import type { TenantWrite } from '../../database/tenant-write.js';
import type { Tenant } from '../../tenants/tenant-schemas.js';
import type { ColumnOverride, ColumnTable } from './columns.js';
import type { ImportReport, RecordCounts } from './import-report.js';
import type { SourceRow } from './source-row.js';

/** Rows per statement. Larger batches are no faster, and take more memory. */
const BATCH_SIZE = 250;
const ROWS_PER_PROGRESS_MESSAGE = 20 * BATCH_SIZE;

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
  /** The tables that `applyChanges` writes, as arguments of VACUUM ANALYZE. */
  vacuumTargets: string[];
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

/** `randomUUID` returns a tree of concatenated strings; flattening it saves 400 bytes per record. */
export function generateRecordId(): string {
  return randomUUID().normalize();
}

/** Returns `fileValue`, or `storedValue` if the file has no column for the field. */
export function chooseValue<Value>(
  fileValue: Value | null | undefined,
  storedValue: Value | null | undefined,
): Value | null {
  return fileValue === undefined ? (storedValue ?? null) : fileValue;
}

/** Yields `items` in batches and, if there are many, reports progress. */
export function* iterateBatches<Item>(
  items: Item[],
  action: string,
  job: ImportJob,
): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    yield batch;
    const rowCount = startIndex + batch.length;
    if (rowCount % ROWS_PER_PROGRESS_MESSAGE === 0) {
      job.reportProgress(`${action} ${rowCount} of ${items.length} rows`);
    }
  }
}
