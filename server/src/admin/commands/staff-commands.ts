import type { Command } from 'commander';
import { emailSchema } from '../../http/field-schemas.js';
import type { AdminDependencies } from '../dependencies.js';
import { addStaffUser, disableStaffUser, listStaffUsers } from '../tenants/staff-users.js';
import { createOptionParser, parseTextOption } from './option-parsers.js';
import { addTenantAction } from './tenant-action.js';

export function addStaffCommands(program: Command, dependencies: AdminDependencies): void {
  const parent = program.command('staff').description('manage who may sign in');

  addTenantAction(parent, 'add', dependencies, addStaffUser)
    .description('add a staff user, or update and enable an existing one')
    .requiredOption('--username <name>', 'the username in the membership system', parseTextOption)
    .requiredOption('--name <name>', 'the name that colleagues see', parseTextOption)
    .requiredOption('--email <email>', 'the email address', createOptionParser(emailSchema));

  addTenantAction(parent, 'list', dependencies, listStaffUsers).description('list the staff users');

  addTenantAction(parent, 'disable', dependencies, disableStaffUser)
    .description('sign a staff user out everywhere and refuse further sign-ins')
    .requiredOption('--username <name>', 'the username, in any letter case', parseTextOption);
}
