import { z } from 'zod';

/** The error catalogue: each code with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  organization_required: 400,
  invalid_signature: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  payments_disabled: 403,
  not_found: 404,
  duplicate_id: 409,
  edit_conflict: 409,
  already_checked_in: 409,
  registration_cancelled: 409,
  payment_required: 409,
  not_eligible: 409,
  not_payable: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  receipt_not_sent: 502,
  processor_unavailable: 503,
  processor_not_configured: 503,
  membership_system_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    field: z.string().optional().describe('The first invalid field of a validation_failed error'),
    retryAfterSeconds: z.int().optional().describe('When a rate_limited request may be retried'),
  })
  .meta({ id: 'ErrorBody' });

/** Becomes the response `{ code, message, ...details }`, with the status of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function createValidationError(field: string, reason: string): ApiError {
  return new ApiError('validation_failed', `${field}: ${reason}`, { field });
}

/** Returns `record`, or throws `not_found` if it is null. */
export function requireRecord<Row>(record: Row | null, recordType: string, id: string): Row {
  if (record === null) {
    throw new ApiError('not_found', `${recordType} ${id} does not exist`);
  }
  return record;
}
