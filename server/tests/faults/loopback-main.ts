// Replaces src/main.ts, whose Stripe client has no address setting and would call Stripe itself.
import { once } from 'node:events';
import { createDevDependencies } from '../../dev/stand-ins.js';
import { REQUEST_POOL_OPTIONS, createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/http/logging.js';
import { closeOnSignal, startServer } from '../../src/server.js';

process.on('disconnect', () => process.exit(1));

const [{ databaseUrl, standIns }] = await once(process, 'message');
const dependencies = createDevDependencies(standIns, {
  pool: createPool(databaseUrl, REQUEST_POOL_OPTIONS),
  logger: createLogger('silent'),
});
const server = await startServer(dependencies, { host: '127.0.0.1', port: 0 });
closeOnSignal(server);
process.send(server.url);
