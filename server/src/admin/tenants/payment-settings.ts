import { runTenantWrite } from '../../database/tenant-write.js';
import { CommandError } from '../command-error.js';
import type { TenantContext } from '../dependencies.js';
import { joinLines } from '../output.js';

interface PaymentSettings {
  processorAccountId: string;
  terminalLocationId: string;
}

export async function enablePayments(
  { pool, tenant }: TenantContext,
  { processorAccountId, terminalLocationId }: PaymentSettings,
): Promise<string> {
  await runTenantWrite(pool, tenant.id, ({ client }) =>
    client.query(
      `UPDATE tenants
       SET payments_enabled = true, processor_account_id = $2, terminal_location_id = $3
       WHERE id = $1`,
      [tenant.id, processorAccountId, terminalLocationId],
    ),
  );
  return `Enabled payments for ${tenant.slug}.\n`;
}

/** The account id stays, because refunds of earlier payments still arrive for it. */
export async function disablePayments({ pool, tenant }: TenantContext): Promise<string> {
  await runTenantWrite(pool, tenant.id, ({ client }) =>
    client.query('UPDATE tenants SET payments_enabled = false WHERE id = $1', [tenant.id]),
  );
  return `Disabled payments for ${tenant.slug}.\n`;
}

export async function createTapToPayLink({ tenant, loadStripe }: TenantContext): Promise<string> {
  if (tenant.processorAccountId === null) {
    throw new CommandError(
      `Tenant ${tenant.slug} has no processor account. Run "tenant enable-payments" first.`,
    );
  }
  const stripe = await loadStripe();
  const link = await stripe.terminal.onboardingLinks.create(
    {
      link_type: 'apple_terms_and_conditions',
      link_options: { apple_terms_and_conditions: { merchant_display_name: tenant.name } },
    },
    { stripeContext: tenant.processorAccountId },
  );
  return joinLines([
    `An administrator of ${tenant.name} accepts Apple's terms here, within 30 minutes:`,
    link.redirect_url,
  ]);
}
