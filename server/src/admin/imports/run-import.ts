import type { Pool } from 'pg';
import type { Queryable } from '../../database/queries.js';
import { runTenantWrite } from '../../database/tenant-write.js';
import { getErrorMessage } from '../command-error.js';
import type { TenantContext } from '../dependencies.js';
import { joinLines } from '../output.js';
import { listIgnoredHeaders, readTable } from './columns.js';
import { listDataRows } from './data-rows.js';
import { checkNoErrors, createImportReport, formatCounts, formatReport } from './import-report.js';
import {
  iterateBatches,
  type Importer,
  type ImportJob,
  type ImportOptions,
  type MergePlan,
} from './merge-plan.js';

/**
 * Reads, maps, validates and merges one file, and returns the summary. Only the merge holds the
 * tenant's lock. It is one transaction, so an import that fails or is killed changes nothing.
 */
export async function runImport<Field extends string, Row>(
  importer: Importer<Field, Row>,
  filePath: string,
  { pool, tenant, reportProgress }: TenantContext,
  options: ImportOptions,
): Promise<string> {
  const { dryRun, column = [] } = options;
  const table = await readTable(filePath, importer.columns, column);
  const job = {
    tenant,
    options,
    reportProgress,
    report: createImportReport(listIgnoredHeaders(table)),
  };

  const rows: Row[] = [];
  for (const batch of iterateBatches(listDataRows(table, job.report), 'Validated', job)) {
    rows.push(...batch.flatMap(source => importer.parseRow(source, job) ?? []));
  }

  async function createPlan(database: Queryable): Promise<MergePlan> {
    const plan = await importer.planMerge(database, rows, job);
    checkNoErrors(job.report);
    return plan;
  }

  // A file with errors is planned too, so that one message also names its unknown contacts and events.
  if (dryRun || job.report.errors.length > 0) {
    const summary = formatSummary(importer.label, await createPlan(pool), job);
    return `${summary}Dry run: nothing was written.\n`;
  }
  const appliedPlan = await runTenantWrite(pool, job.tenant.id, async write => {
    const plan = await createPlan(write.client);
    await plan.applyChanges(write);
    return plan;
  });
  await vacuumTables(pool, importer.vacuumTargets, job);
  return formatSummary(importer.label, appliedPlan, job);
}

/** Search needs fresh statistics and a visibility map. The import is committed by now. */
async function vacuumTables(pool: Pool, targets: string[], job: ImportJob): Promise<void> {
  try {
    await pool.query(`VACUUM ANALYZE ${targets.join(', ')}`);
  } catch (error) {
    job.report.warnings.push(`VACUUM ANALYZE failed after the import: ${getErrorMessage(error)}`);
  }
}

function formatSummary(label: string, plan: MergePlan, { report }: ImportJob): string {
  return joinLines([
    `${label}: ${formatCounts(plan.counts)}, ${report.skippedRows.length} skipped`,
    ...(plan.summaryLines ?? []),
    ...formatReport(report),
  ]);
}
