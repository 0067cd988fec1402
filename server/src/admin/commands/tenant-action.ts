import type { Command } from 'commander';
import { findTenantBySlug } from '../../tenants/tenant-queries.js';
import { CommandError } from '../command-error.js';
import type { AdminDependencies, TenantContext } from '../dependencies.js';

/** Returns the text for standard output. `operands` are the command's positional arguments. */
type TenantAction<Options> = (
  context: TenantContext,
  options: Options,
  operands: string[],
) => Promise<string>;

/** Adds a subcommand to `parent` that requires `--tenant` and runs `action` on that tenant. */
export function addTenantAction<Options extends object>(
  parent: Command,
  name: string,
  dependencies: AdminDependencies,
  action: TenantAction<Options>,
): Command {
  const command = parent.command(name).requiredOption('--tenant <slug>', "the tenant's slug");
  return command.action(async () => {
    const options = command.opts<Options & { tenant: string }>();
    const pool = await dependencies.connectDatabase();
    const tenant = await findTenantBySlug(pool, options.tenant.toLowerCase());
    if (tenant === null) {
      throw new CommandError(
        `--tenant: no tenant has the slug "${options.tenant}". See "tenant list".`,
      );
    }
    dependencies.writeOutput(
      await action({ ...dependencies, pool, tenant }, options, command.args),
    );
  });
}
