import type { Command } from 'commander';
import { dateSchema } from '../../http/field-schemas.js';
import type { AdminDependencies, TenantContext } from '../dependencies.js';
import { EXPORT_QUERIES } from '../export-queries.js';
import { formatCsv } from '../files/csv.js';
import { queryTable } from '../query-table.js';
import { createOptionParser } from './option-parsers.js';
import { addTenantAction } from './tenant-action.js';

interface ExportOptions {
  since?: string;
}

export function addExportCommands(program: Command, dependencies: AdminDependencies): void {
  const parent = program.command('export').description('write CSV to standard output');
  for (const [name, sql] of Object.entries(EXPORT_QUERIES)) {
    addTenantAction<ExportOptions>(parent, name, dependencies, (context, options) =>
      exportCsv(sql, context, options),
    )
      .description(`export ${name}`)
      .option(
        '--since <date>',
        "omit what precedes this YYYY-MM-DD date in the tenant's time zone",
        createOptionParser(dateSchema),
      );
  }
}

async function exportCsv(
  sql: string,
  { pool, tenant }: TenantContext,
  { since = '-infinity' }: ExportOptions,
): Promise<string> {
  return formatCsv(await queryTable(pool, sql, [tenant.id, tenant.timeZone, since]));
}
