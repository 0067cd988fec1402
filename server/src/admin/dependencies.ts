import type { Pool } from 'pg';
import type Stripe from 'stripe';
import type { Mailer } from '../mail/mailer.js';
import type { Tenant } from '../tenants/tenant-schemas.js';

/** Clients are created on first use, so that a command requires only the variables that it needs. */
export interface AdminDependencies {
  environment: NodeJS.ProcessEnv;
  connectDatabase: () => Promise<Pool>;
  loadMailer: () => Promise<Mailer>;
  loadStripe: () => Promise<Stripe>;
  /** Writes the command's result to standard output. */
  writeOutput: (text: string) => void;
  /** Writes one line to standard error. */
  reportProgress: (message: string) => void;
}

/** What a command with `--tenant` receives. */
export interface TenantContext extends AdminDependencies {
  pool: Pool;
  tenant: Tenant;
}
