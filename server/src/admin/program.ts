import { Command } from 'commander';
import { addEventCommands } from './commands/event-commands.js';
import { addExportCommands } from './commands/export-commands.js';
import { addImportCommands } from './commands/import-commands.js';
import { addStaffCommands } from './commands/staff-commands.js';
import { addTenantCommands } from './commands/tenant-commands.js';
import type { AdminDependencies } from './dependencies.js';

/** Subcommands inherit the exit and output settings of `program`. */
export function createProgram(dependencies: AdminDependencies, program = new Command()): Command {
  program.name('npm run admin --').description("Lapel's back-office commands");
  addTenantCommands(program, dependencies);
  addStaffCommands(program, dependencies);
  addImportCommands(program, dependencies);
  addExportCommands(program, dependencies);
  addEventCommands(program, dependencies);
  return program;
}
