import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { postLogin } from '../../tests/support/sign-in.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';
import { MAX_BODY_BYTES } from './error-handler.js';

const server = await setUpTestServer();
const staff = await signInToNewTenant(server);

/** Sends `body` as it is, which supertest does not do for every content type. */
async function postRawContact(body, headers = {}) {
  const response = await fetch(`${server.url}/contacts`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${staff.accessToken}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function createBodyOfSize(byteCount) {
  return '{"lastName":"Ruiz"}'.padEnd(byteCount);
}

test('accepts a body of 100 kB', async () => {
  const response = await postRawContact(createBodyOfSize(MAX_BODY_BYTES));

  expect(response.status).toBe(201);
});

test('returns 413 for a body over 100 kB', async () => {
  const response = await postRawContact(createBodyOfSize(MAX_BODY_BYTES + 1));

  expect(response.status).toBe(413);
  expect(response.body.code).toBe('payload_too_large');
});

test('returns 413 for a compressed body that inflates to over 100 kB', async () => {
  const response = await postRawContact(gzipSync(createBodyOfSize(MAX_BODY_BYTES + 1)), {
    'Content-Encoding': 'gzip',
  });

  expect(response.status).toBe(413);
});

test.each([
  ['truncated JSON', '{"lastName":', {}],
  ['a JSON string', '"Ruiz"', {}],
  ['a JSON array', '[]', {}],
  ['JSON null', 'null', {}],
  ['a form', 'lastName=Ruiz', { 'Content-Type': 'application/x-www-form-urlencoded' }],
  ['an unsupported charset', '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
  ['invalid gzip data', '{}', { 'Content-Encoding': 'gzip' }],
])('returns 400 for a body that is %s', async (_description, body, headers) => {
  const response = await postRawContact(body, headers);

  expect(response.status).toBe(400);
  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'body' });
});

test('returns 400 for invalid percent-encoding in an id', async () => {
  const response = await staff.api.get('/contacts/%E0%A4');

  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'id' });
});

test('returns 404 as JSON for an unknown route', async () => {
  const response = await staff.api.put('/contacts');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({ code: 'not_found', message: 'No route matches PUT /contacts' });
});

test("returns 500 without an unexpected error's message", async () => {
  const membershipClient = { verifyPassword: () => Promise.reject(new Error('Internal detail')) };
  const instance = await server.startInstance({ membershipClient });

  const response = await postLogin(instance, staff);

  expect(response.status).toBe(500);
  expect(response.body).toEqual({
    code: 'internal_error',
    message: 'The server failed to handle the request',
  });
});
