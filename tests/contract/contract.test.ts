import openApiDocument from '../../server/openapi.json';
import * as Api from '../../src/Api/generated';
import { BACKENDS } from './backends';
import { CONTACT_CASES } from './contact-cases';
import { type ContractCase, UNKNOWN_ID } from './contract-case';
import { EVENT_CASES } from './event-cases';
import { PAYMENT_CASES } from './payment-cases';
import { SESSION_CASES } from './session-cases';
import { TASK_CASES } from './task-cases';
import { TRANSACTION_CASES } from './transaction-cases';

const CASES: ContractCase[] = [
  ...SESSION_CASES,
  ...CONTACT_CASES,
  ...TASK_CASES,
  ...EVENT_CASES,
  ...PAYMENT_CASES,
  ...TRANSACTION_CASES,
];

const OPERATIONS = Object.values(openApiDocument.paths).flatMap(Object.values);
const AUTHENTICATED_OPERATIONS = OPERATIONS.filter(({ security }) => security.length > 0);

function sendRequest(operationId: string, options: object) {
  return Api[operationId]({ ...options, validateStatus: () => true });
}

test('every operation of the OpenAPI document has a case', () => {
  const testedIds = new Set(CASES.map(({ operationId }) => operationId));

  expect(testedIds).toEqual(new Set(OPERATIONS.map(({ operationId }) => operationId)));
});

describe.each(BACKENDS)('$name', ({ connectToNewTenant }) => {
  test.each(CASES)(
    '$operationId returns $expected.status for $condition',
    async ({ operationId, tenantFields, arrangeRequest, expected }) => {
      const connection = await connectToNewTenant(tenantFields);
      const options = await arrangeRequest?.(connection);

      const { status, data } = await sendRequest(operationId, {
        client: connection.client,
        ...options,
      });

      expect({ status, data }).toMatchObject({
        status: expected.status,
        data: expected.fields ?? data,
      });
      // Parsing drops unknown keys, so an undocumented field fails the comparison.
      expect(data).toEqual(expected.schema.parse(data));
    },
  );

  test.each(AUTHENTICATED_OPERATIONS)(
    '$operationId returns 401 for an unknown access token',
    async ({ operationId }) => {
      const { client } = await connectToNewTenant();

      const response = await sendRequest(operationId, {
        client,
        auth: 'unknown-token',
        path: { id: UNKNOWN_ID },
      });

      expect(response.status).toBe(401);
      expect(response.data.code).toBe('invalid_token');
    },
  );
});
