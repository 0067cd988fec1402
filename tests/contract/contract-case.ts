import { z } from 'zod';

import type * as Api from '../../src/Api/generated';
import { zErrorBody } from '../../src/Api/generated/zod.gen';
import type { Connection } from './backends';

interface ExpectedResponse {
  status: number;
  schema: z.ZodType;
  /** Values that the body must contain. */
  fields?: object;
}

export interface ContractCase {
  operationId: keyof typeof Api;
  condition: string;
  tenantFields?: Partial<Api.Tenant>;
  /** Inserts the records that the case needs, and returns the options of the generated call. */
  arrangeRequest?: (connection: Connection) => unknown;
  expected: ExpectedResponse;
}

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export const NO_CONTENT = { status: 204, schema: z.literal('') };

export function buildError(status: number, code: Api.ErrorCode, schema: z.ZodType = zErrorBody) {
  return { status, schema, fields: { code } };
}

export function buildValidationError(field: string) {
  return { status: 400, schema: zErrorBody, fields: { code: 'validation_failed', field } };
}

export function buildOneItemList(itemSchema: z.ZodType) {
  return { status: 200, schema: z.object({ items: z.array(itemSchema).length(1) }) };
}

export const NOT_FOUND = buildError(404, 'not_found');
