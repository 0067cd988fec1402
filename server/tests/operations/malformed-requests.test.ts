import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';
import {
  documentedOperations,
  getSampleRequest,
  replaceField,
  sendRequest,
  signInToSampleTenant,
} from './sample-requests.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 20 };

/** Values that have a field's type and format, yet exceed what PostgreSQL or JavaScript accepts. */
const BOUNDARY_VALUES = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  date: ['0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+15:59',
    '2027-01-08T00:00:00+23:59',
    '2027-01-08T23:59:60Z',
    '2027-01-08T10:42Z',
    `2027-01-08T00:00:00.${'1'.repeat(200)}Z`,
  ],
  email: ['\u0000@bakery.example', 'ana@bakery.example\r\nBcc: sam@bakery.example'],
  string: ['', '\u0000', 'a\u0000b', '\\u0000', '%_\\', '\ufffe\uffff', 'ﷺ'.repeat(30)],
  integer: [0, -1, 2 ** 31, 2 ** 53, 1e308],
  number: [0.5, 2 ** 31, 2 ** 41, 2 ** 53, 1e308],
  boolean: [true, false],
};

const server = await setUpTestServer();

/** Returns values that the field's OpenAPI schema forbids. `undefined` omits the field. */
function listInvalidValues({ location, isRequired, schema }) {
  const values = [];
  if (location === 'body') {
    values.push([], {}, schema.type.includes('string') ? 7 : '7');
  }
  if (location === 'body' && !schema.type.includes('null')) values.push(null);
  if (location === 'query') values.push(['repeated', 'parameter']);
  if (location !== 'path' && isRequired) values.push(undefined);
  if (schema.format || schema.enum) values.push('malformed', 'a\u0000');
  if (schema.maxLength) values.push('7'.repeat(schema.maxLength + 1));
  if (schema.minLength) values.push('');
  if (schema.minimum !== undefined) values.push(schema.minimum - 1);
  if (schema.maximum !== undefined) values.push(schema.maximum + 1);
  if (schema.type === 'integer') values.push(100.5);
  return values;
}

function createArbitraryValue({ location }) {
  const text = fc.string({ unit: 'binary', minLength: 3 });
  // A URL cannot carry a lone surrogate, or any type but text.
  const codeUnits = fc.uint16Array().map(units => String.fromCharCode(...units, 0xd800));
  return location === 'body'
    ? fc.oneof(text, codeUnits, fc.integer(), fc.jsonValue({ maxDepth: 2 }))
    : text;
}

describe.each(documentedOperations.filter(operation => operation.fields.length > 0))(
  '$operationId',
  operation => {
    let staff;

    beforeAll(async () => {
      staff = await signInToSampleTenant(server);
    });

    async function sendValue(field, value) {
      const request = replaceField(getSampleRequest(operation, staff), field, value);
      const response = await sendRequest(staff.api, operation, request);
      // Without the current version, later values would stop at a 409 and never reach the UPDATE.
      if (operation.operationId === 'updateContact' && response.ok) {
        staff.records.contactUpdatedAt = response.body.updatedAt;
      }
      return response;
    }

    async function assertNoServerError(field, value) {
      expect((await sendValue(field, value)).status, JSON.stringify(value)).toBeLessThan(500);
    }

    describe.each(operation.fields)('$location field $name', field => {
      test('is named by the 400 for each value that its schema forbids', async () => {
        for (const value of listInvalidValues(field)) {
          const { status, body } = await sendValue(field, value);

          expect({ status, ...body }, JSON.stringify(value)).toEqual({
            status: 400,
            code: 'validation_failed',
            field: field.name,
            message: expect.stringContaining(field.name),
          });
        }
      });

      test('never causes a 5xx', async () => {
        const [type] = [field.schema.type].flat();
        const examples = BOUNDARY_VALUES[field.schema.format ?? type].map(value => [value]);

        await fc.assert(
          fc.asyncProperty(createArbitraryValue(field), value => assertNoServerError(field, value)),
          { ...PROPERTY_OPTIONS, examples },
        );
      });
    });
  },
);
