import type { Request } from 'express';
import type { z } from 'zod';
import { authenticateRequest, type Caller } from '../auth/tokens.js';
import { runTenantWrite, type TenantWrite } from '../database/tenant-write.js';
import type { AppDependencies } from '../dependencies.js';
import { createValidationError, type ErrorCode } from './errors.js';
import { idempotencyHeadersSchema, runIdempotently } from './idempotency.js';

/** The part of an operation that validates its requests and appears in openapi.json. */
interface Contract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In Express syntax, such as `/contacts/:id`. */
  path: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to 200. */
  status?: 200 | 201 | 204;
  response?: z.ZodType<Result>;
  /** The codes that the handler throws. Those common to all operations are implied. */
  errors?: ErrorCode[];
  /** The 409 body, if it has fields besides `code` and `message`. */
  conflict?: z.ZodType;
}

interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

export interface Operation extends Contract {
  isPublic: boolean;
  headers?: z.ZodObject;
  /** Returns the response body. */
  handleRequest: (request: Request, dependencies: AppDependencies) => Promise<unknown>;
}

/** Defines an operation that needs no access token. */
export function definePublicOperation<Params, Query, Body, Result = void>(
  contract: Contract<Params, Query, Body, Result>,
  handler: (
    input: Input<Params, Query, Body> & { request: Request },
    dependencies: AppDependencies,
  ) => Promise<NoInfer<Result>>,
): Operation {
  return {
    ...contract,
    isPublic: true,
    handleRequest: (request, dependencies) =>
      handler({ ...parseInput(contract, request), request }, dependencies),
  };
}

/** Defines an authenticated operation that only reads, or that runs its own transactions. */
export function defineOperation<Params, Query, Body, Result = void>(
  contract: Contract<Params, Query, Body, Result>,
  handler: (
    input: Input<Params, Query, Body> & { caller: Caller },
    dependencies: AppDependencies,
  ) => Promise<NoInfer<Result>>,
): Operation {
  return {
    ...contract,
    isPublic: false,
    async handleRequest(request, dependencies) {
      const caller = await authenticateRequest(dependencies.pool, request);
      return handler({ ...parseInput(contract, request), caller }, dependencies);
    },
  };
}

/** Defines an authenticated operation that runs in one tenant write and honors Idempotency-Key. */
export function defineWriteOperation<Params, Query, Body, Result>(
  contract: Contract<Params, Query, Body, Result>,
  handler: (
    input: Input<Params, Query, Body> & { caller: Caller },
    write: TenantWrite,
  ) => Promise<NoInfer<Result>>,
): Operation {
  return {
    ...contract,
    isPublic: false,
    headers: idempotencyHeadersSchema,
    async handleRequest(request, { pool }) {
      const caller = await authenticateRequest(pool, request);
      const headers = parseValue(idempotencyHeadersSchema, {
        'Idempotency-Key': request.get('Idempotency-Key'),
      });
      const scope = {
        staffUserId: caller.staffUserId,
        operationId: contract.operationId,
        key: headers['Idempotency-Key'],
      };
      // The input is parsed last because a stored response is returned whatever the body.
      return runTenantWrite(pool, caller.tenantId, write =>
        runIdempotently(write, scope, () =>
          handler({ ...parseInput(contract, request), caller }, write),
        ),
      );
    },
  };
}

function parseInput<Params, Query, Body>(
  contract: Contract<Params, Query, Body>,
  request: Request,
): Input<Params, Query, Body> {
  // A part without a schema is inferred as `unknown`, which includes undefined.
  return {
    params: contract.params && parseValue<Params>(contract.params, request.params),
    query: contract.query && parseValue<Query>(contract.query, request.query),
    body: contract.body && parseValue(contract.body, request.body ?? {}),
  } as Input<Params, Query, Body>;
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw createValidationError(issue?.path.join('.') || 'body', issue?.message ?? 'Invalid input');
}
