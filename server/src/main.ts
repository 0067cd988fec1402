import { createMembershipClient } from './auth/membership-client.js';
import { parseEnvironment, serverEnvironmentSchema } from './config.js';
import { REQUEST_POOL_OPTIONS, createPool } from './database/pool.js';
import { exitWithError } from './exit.js';
import { createLogger } from './http/logging.js';
import { createMailer } from './mail/mailer.js';
import { createStripeClient, createStripeWebhookSettings } from './payments/stripe-client.js';
import { closeOnSignal, startServer } from './server.js';

async function runServer(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema);
  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: signingSecret } = environment;
  const logger = createLogger('info');
  const server = await startServer(
    {
      pool: createPool(environment.DATABASE_URL, REQUEST_POOL_OPTIONS),
      logger,
      membershipClient: createMembershipClient(environment.ENCRYPTION_KEY),
      mailer: createMailer(environment.SMTP_URL, environment.MAIL_FROM),
      stripe: secretKey ? createStripeClient(secretKey) : null,
      stripeWebhook:
        secretKey && signingSecret ? createStripeWebhookSettings(secretKey, signingSecret) : null,
      trustProxy: environment.TRUST_PROXY,
    },
    { host: environment.HOST, port: environment.PORT },
  );
  closeOnSignal(server);
  logger.info({ url: server.url }, 'Listening');
}

await runServer().catch(exitWithError);
