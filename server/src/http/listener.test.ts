import { expect, test } from 'vitest';
import { startHttpListener } from './listener.js';

/** Starts a listener and a request that it has received but not answered. */
async function startPendingRequest() {
  const serverResponses = [];
  const listener = await startHttpListener((_request, response) => serverResponses.push(response), {
    host: '127.0.0.1',
    port: 0,
  });
  const outcome = fetch(listener.url).then(
    response => response.text(),
    () => 'connection closed',
  );
  await expect.poll(() => serverResponses.length).toBe(1);
  return { listener, outcome, serverResponse: serverResponses[0] };
}

test('lets a request in progress finish while it closes', async () => {
  const { listener, outcome, serverResponse } = await startPendingRequest();

  const closing = listener.close();
  serverResponse.end('finished');
  await closing;

  expect(await outcome).toBe('finished');
});

test('refuses a new connection while it closes', async () => {
  const { listener, serverResponse } = await startPendingRequest();

  const closing = listener.close();

  await expect(fetch(listener.url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  serverResponse.end();
  await closing;
});

test('ends a request that outlasts the grace period', async () => {
  const { listener, outcome } = await startPendingRequest();

  await listener.close(0);

  expect(await outcome).toBe('connection closed');
});

test('rejects when the port is in use', async () => {
  const listener = await startHttpListener(() => {}, { host: '127.0.0.1', port: 0 });
  const address = { host: '127.0.0.1', port: Number(new URL(listener.url).port) };

  await expect(startHttpListener(() => {}, address)).rejects.toMatchObject({ code: 'EADDRINUSE' });
  await listener.close();
});
