// The server of the app's contract, sync and end-to-end tests, which fork this file. It runs in a
// new database, and serves the factories and the captured mail on a second loopback port.
import express from 'express';
import { dropDatabase, generateDatabaseUrl } from '../../dev/databases.js';
import { startDevServer } from '../../dev/dev-server.js';
import { DEV_PASSWORD } from '../../dev/membership-system.js';
import { createPool } from '../../src/database/pool.js';
import { startHttpListener } from '../../src/http/listener.js';
import * as factories from './factories.js';

const EPHEMERAL_ADDRESS = { host: '127.0.0.1', port: 0 };

// 'disconnect' also fires when the parent is killed, so no run leaves its database behind.
const stopRequest = new Promise(resolve => {
  process.on('disconnect', resolve).on('SIGINT', resolve).on('SIGTERM', resolve);
});

const databaseUrl = generateDatabaseUrl('lapel_app_test');
const server = await startDevServer({ databaseUrl, logLevel: 'error', ...EPHEMERAL_ADDRESS });
const pool = createPool(databaseUrl);

const controlApp = express();
controlApp.set('json replacer', (_key, value) => (value === pool ? undefined : value));
controlApp.use(express.json({ limit: '10mb' }));
controlApp.post('/tenants', async (request, response) => {
  const { tenantFields, staffFields } = request.body;
  response.json(await factories.insertTenantWithStaff(pool, tenantFields, staffFields));
});
controlApp.post('/factories/:name', async (request, response) => {
  const { staff, args } = request.body;
  response.json(await factories[request.params.name]({ ...staff, pool }, ...args));
});
controlApp.get('/mail', (_request, response) => response.json(server.smtpSink.messages));
const controlListener = await startHttpListener(controlApp, EPHEMERAL_ADDRESS);

process.send({
  apiUrl: server.apiUrl,
  controlUrl: controlListener.url,
  stripeSimulatorUrl: server.stripeSimulator.url,
  tokenUrl: server.membershipSystem.tokenUrl,
  databaseUrl,
  password: DEV_PASSWORD,
});

await stopRequest;
await Promise.all([controlListener.close(0), pool.end(), server.close()]);
await dropDatabase(databaseUrl);
process.exit();
