// `npm run dev`: the server with its stand-ins and the demo tenants.
import { z } from 'zod';
import { encryptionKeySchema, parseEnvironment, portSchema } from '../src/config.js';
import { exitWithError } from '../src/exit.js';
import { closeOnSignal } from '../src/server.js';
import { getDatabaseUrl } from './databases.js';
import { DEMO_TICKET_CODES } from './demo/demo-events.js';
import { DEMO_TENANTS, seedDemoTenants } from './demo/demo-tenants.js';
import { startDevServer, type DevServer } from './dev-server.js';
import { DEV_PASSWORD } from './membership-system.js';
import type { CapturedMail } from './smtp-sink.js';

const devEnvironmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  ENCRYPTION_KEY: encryptionKeySchema.optional(),
  STRIPE_SIMULATOR_PORT: portSchema.default(12111),
});

async function runDevServer(): Promise<void> {
  const environment = parseEnvironment(devEnvironmentSchema);
  const server = await startDevServer({
    databaseUrl: getDatabaseUrl(),
    host: environment.HOST,
    port: environment.PORT,
    encryptionKey: environment.ENCRYPTION_KEY,
    stripeSimulatorHost: environment.HOST,
    stripeSimulatorPort: environment.STRIPE_SIMULATOR_PORT,
    seedDatabase: (standIns, pool) => seedDemoTenants(pool, standIns.membershipSystem.tokenUrl),
    onMail: printMail,
  });
  closeOnSignal(server);
  printInstructions(server);
}

function printInstructions(server: DevServer): void {
  const loginLines = DEMO_TENANTS.flatMap(({ name, description, staff }) =>
    staff.map(({ email }) => `  ${email.padEnd(26)}${name} (${description})`),
  );
  const { valid, lapsedMember, checkedIn, cancelled } = DEMO_TICKET_CODES;
  console.log(`
API               ${server.apiUrl}
Stripe simulator  ${server.stripeSimulator.url}
Token URL         ${server.membershipSystem.tokenUrl}

Test logins, all with the password ${DEV_PASSWORD}:
${loginLines.join('\n')}

Ticket codes for today's event:
  ${valid} valid, ${lapsedMember} lapsed member, ${checkedIn} already checked in, ${cancelled} cancelled

Mail is printed here and never delivered.`);
}

function printMail({ recipients, subject, text }: CapturedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}`);
}

await runDevServer().catch(exitWithError);
