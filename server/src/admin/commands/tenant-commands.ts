import type { Command } from 'commander';
import { z } from 'zod';
import { tokenUrlSchema } from '../../auth/membership-client.js';
import type { AdminDependencies } from '../dependencies.js';
import {
  createTapToPayLink,
  disablePayments,
  enablePayments,
} from '../tenants/payment-settings.js';
import {
  createTenant,
  listTenants,
  updateTenant,
  type NewTenant,
} from '../tenants/tenant-settings.js';
import { createOptionParser, parseTextOption } from './option-parsers.js';
import { addTenantAction } from './tenant-action.js';

const parseSlug = createOptionParser(
  z
    .string()
    .toLowerCase()
    .regex(
      /^[a-z0-9][a-z0-9_-]{0,62}$/,
      'Expected up to 63 letters, digits, hyphens or underscores',
    ),
);
const parseTokenUrl = createOptionParser(tokenUrlSchema);
const parseAccountId = createOptionParser(z.string().regex(/^acct_\S+$/, 'Expected acct_…'));
const parseLocationId = createOptionParser(z.string().regex(/^tml_\S+$/, 'Expected tml_…'));

export function addTenantCommands(program: Command, dependencies: AdminDependencies): void {
  const parent = program.command('tenant').description('manage organizations');

  parent
    .command('create')
    .description('create a tenant; MEMBERSHIP_CLIENT_SECRET holds the secret of --client-id')
    .requiredOption('--slug <slug>', 'the short name that commands and staff use', parseSlug)
    .requiredOption('--name <name>', "the organization's name", parseTextOption)
    .requiredOption('--time-zone <zone>', 'an IANA time zone, such as America/Chicago')
    .requiredOption('--token-url <url>', "the membership system's token endpoint", parseTokenUrl)
    .option('--client-id <id>', 'the OAuth client id', parseTextOption)
    .option('--scope <scope>', 'the OAuth scope', parseTextOption)
    .action(async (options: NewTenant) => {
      dependencies.writeOutput(await createTenant(dependencies, options));
    });

  parent
    .command('list')
    .description('list the tenants and their settings')
    .action(async () => {
      dependencies.writeOutput(await listTenants(dependencies));
    });

  addTenantAction(parent, 'update', dependencies, updateTenant)
    .description('change the given settings and keep the others')
    .option('--name <name>', 'the new name', parseTextOption)
    .option('--time-zone <zone>', 'the new time zone')
    .option('--token-url <url>', 'the new token endpoint', parseTokenUrl)
    .option(
      '--client-id <id>',
      'the new client id; its secret is MEMBERSHIP_CLIENT_SECRET',
      parseTextOption,
    )
    .option('--no-client-id', 'remove the client id and its secret')
    .option('--scope <scope>', 'the new scope', parseTextOption)
    .option('--no-scope', 'remove the scope');

  addTenantAction(parent, 'enable-payments', dependencies, enablePayments)
    .description('let staff take payments')
    .requiredOption('--processor-account-id <id>', 'the Stripe connected account', parseAccountId)
    .requiredOption(
      '--terminal-location-id <id>',
      "that account's Terminal location",
      parseLocationId,
    );

  addTenantAction(parent, 'disable-payments', dependencies, disablePayments).description(
    'refuse new payments',
  );

  addTenantAction(parent, 'create-tap-to-pay-link', dependencies, createTapToPayLink).description(
    "print the link at which an administrator accepts Apple's Tap to Pay terms",
  );
}
