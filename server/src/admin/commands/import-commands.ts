import { resolve } from 'node:path';
import { InvalidArgumentError, type Command } from 'commander';
import type { AdminDependencies } from '../dependencies.js';
import type { ColumnOverride } from '../imports/columns.js';
import { contactImporter } from '../imports/contacts/contact-importer.js';
import { eventImporter } from '../imports/events/event-importer.js';
import { invoiceImporter } from '../imports/invoices/invoice-importer.js';
import type { Importer, ImportOptions } from '../imports/merge-plan.js';
import { registrationImporter } from '../imports/registrations/registration-importer.js';
import { runImport } from '../imports/run-import.js';
import { addTenantAction } from './tenant-action.js';

export function addImportCommands(program: Command, dependencies: AdminDependencies): void {
  const parent = program.command('import').description('import a CSV or xlsx file');
  // npm runs a script in server/, and sets INIT_CWD to the directory in which it was called.
  const workingDirectory = dependencies.environment.INIT_CWD ?? '.';

  function addImportCommand<Field extends string, Row>(
    name: string,
    importer: Importer<Field, Row>,
  ): Command {
    return addTenantAction<ImportOptions>(
      parent,
      name,
      dependencies,
      (context, options, operands) =>
        runImport(importer, resolve(workingDirectory, ...operands), context, options),
    )
      .description(`create and update ${name}`)
      .argument('<file>', 'a CSV or xlsx file')
      .option('--dry-run', 'print the summary and write nothing')
      .option(
        '--column <field=header>',
        `read a field from another header; repeatable (${Object.keys(importer.columns.aliases).join(', ')})`,
        appendColumnOverride,
      );
  }

  addImportCommand('contacts', contactImporter);
  addImportCommand('invoices', invoiceImporter).option(
    '--close-missing',
    'mark as paid the open invoices that the file omits',
  );
  addImportCommand('events', eventImporter);
  addImportCommand('registrations', registrationImporter).option(
    '--event <id>',
    'the event of every row, from "events list"',
  );
}

function appendColumnOverride(text: string, overrides: ColumnOverride[] = []): ColumnOverride[] {
  const [, field, header] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  if (field === undefined || header === undefined) {
    throw new InvalidArgumentError('Expected FIELD=HEADER, such as "email=Work email".');
  }
  return [...overrides, { field, header }];
}
