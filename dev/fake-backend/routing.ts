import type { ErrorCode, StaffUser } from '../../src/Api/generated';
import type { TenantRecords } from './tenant-records';

export interface RouteContext {
  records: TenantRecords;
  staffUser: StaffUser;
  /** The `{id}` segment of the path. */
  id: string;
  query: Record<string, string>;
  body: unknown;
}

export interface Route {
  /** The method and the OpenAPI path, such as `GET /contacts/{id}`. */
  pattern: string;
  status: number;
  handleRequest(context: RouteContext): unknown;
}

export function defineRoute<ResponseBody>(
  pattern: string,
  status: 200 | 201 | 204,
  handleRequest: (context: RouteContext) => ResponseBody,
): Route {
  return { pattern, status, handleRequest };
}

/** Becomes the response `{ code, message, ...details }`. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: object = {},
  ) {
    super(`The fake backend refused the request with ${code}`);
  }
}
