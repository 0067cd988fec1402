import type { Pool } from 'pg';
import { z } from 'zod';
import { parseEnvironment, serverEnvironmentSchema } from '../config.js';
import { createPool } from '../database/pool.js';
import { CommandError, getErrorMessage } from './command-error.js';
import { createProgram } from './program.js';

const { DATABASE_URL, SMTP_URL, MAIL_FROM } = serverEnvironmentSchema.shape;

let pool: Pool | undefined;

async function connectDatabase(): Promise<Pool> {
  pool = createPool(parseEnvironment(z.object({ DATABASE_URL })).DATABASE_URL);
  await pool.query('SELECT 1').catch((error: unknown) => {
    throw new CommandError(
      `DATABASE_URL: cannot connect to PostgreSQL (${getErrorMessage(error)}).`,
    );
  });
  return pool;
}

// The Stripe and mail libraries load on demand, because they would double every command's startup.
const program = createProgram({
  environment: process.env,
  connectDatabase,
  loadMailer: async () => {
    const variables = parseEnvironment(z.object({ SMTP_URL, MAIL_FROM }));
    const { createMailer } = await import('../mail/mailer.js');
    return createMailer(variables.SMTP_URL, variables.MAIL_FROM);
  },
  loadStripe: async () => {
    const variables = parseEnvironment(z.object({ STRIPE_SECRET_KEY: z.string('Not set') }));
    const { createStripeClient } = await import('../payments/stripe-client.js');
    return createStripeClient(variables.STRIPE_SECRET_KEY);
  },
  writeOutput: text => process.stdout.write(text),
  reportProgress: message => console.error(message),
});

// process.exit would truncate a long list of errors on its way into a pipe.
function reportFailure(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}

process.stdout.on('error', reportFailure);
await program.parseAsync().catch(reportFailure);
await pool?.end();
