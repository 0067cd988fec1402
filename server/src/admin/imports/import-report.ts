import { CommandError } from '../command-error.js';
import { formatSection } from '../output.js';

export interface RecordCounts {
  created: number;
  updated: number;
  unchanged: number;
}

/** What an import tells the operator. Each stage of the pipeline appends to it. */
export interface ImportReport {
  ignoredHeaders: string[];
  /** Any entry stops the import. */
  errors: string[];
  skippedRows: string[];
  warnings: string[];
  reviewItems: string[];
}

export function createImportReport(ignoredHeaders: string[]): ImportReport {
  return { ignoredHeaders, errors: [], skippedRows: [], warnings: [], reviewItems: [] };
}

export function checkNoErrors({ errors }: ImportReport): void {
  if (errors.length > 0) {
    throw new CommandError(
      ['Nothing was imported.', ...formatSection('Errors', errors)].join('\n'),
    );
  }
}

export function formatCounts({ created, updated, unchanged }: RecordCounts): string {
  return `${created} created, ${updated} updated, ${unchanged} unchanged`;
}

export function formatReport(report: ImportReport): string[] {
  const { ignoredHeaders } = report;
  return [
    ...(ignoredHeaders.length > 0 ? [`Ignored columns: ${ignoredHeaders.join(', ')}`] : []),
    ...formatSection('Skipped rows', report.skippedRows),
    ...formatSection('Warnings', report.warnings),
    ...formatSection('To review', report.reviewItems),
  ];
}
