import { expect, test } from 'vitest';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { operations } from '../../src/operations.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  documentedOperations,
  getSampleRequest,
  sendRequest,
  signInToSampleTenant,
} from './sample-requests.js';

const server = await setUpTestServer();
const requestFields = documentedOperations.flatMap(operation => operation.fields);

// A webhook request needs Stripe's signature; the payment tests cover it.
test.each(documentedOperations.filter(({ path }) => path !== '/webhooks/stripe'))(
  '$operationId responds with its documented status and schema',
  async operation => {
    const contract = operations.find(({ operationId }) => operationId === operation.operationId);
    const staff = await signInToSampleTenant(server);

    const response = await sendRequest(staff.api, operation, getSampleRequest(operation, staff));

    expect(response.status).toBe(contract.status ?? 200);
    // Parsing drops undocumented fields, so equality shows that there are none.
    expect(response.body).toEqual(contract.response?.parse(response.body) ?? {});
  },
);

test('keeps the length, pattern and format of a nullable field', () => {
  const { properties } = createOpenApiDocument(operations).components.schemas.NewContact;

  expect(properties).toMatchObject({
    email: { type: ['string', 'null'], maxLength: 254, format: 'email' },
    phone: { type: ['string', 'null'], maxLength: 40, pattern: expect.any(String) },
  });
});

test('states a maximum length for every free-text field of a request', () => {
  const unboundedFields = requestFields.filter(
    ({ schema }) =>
      schema.type.includes('string') && !schema.maxLength && !schema.enum && !schema.format,
  );

  expect(unboundedFields).toEqual([]);
});

test("has no \\u escape in a pattern, which the app's generator would emit as a raw character", () => {
  expect(requestFields.filter(({ schema }) => schema.pattern?.includes('\\u'))).toEqual([]);
});
