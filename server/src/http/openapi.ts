import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { ERROR_STATUSES, errorBodySchema, type ErrorCode } from './errors.js';
import type { Operation } from './operation.js';

export function createOpenApiDocument(operations: Operation[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const operation of operations) {
    registry.registerPath(describeOperation(operation));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lapel API', version: '1.0.0' },
  });
}

function describeOperation(operation: Operation): RouteConfig {
  const { operationId, summary, method, params, query, headers, body } = operation;
  return {
    operationId,
    summary,
    method,
    path: operation.path.replace(/:(\w+)/g, '{$1}'),
    security: operation.isPublic ? [] : [{ accessToken: [] }],
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [operation.status ?? 200]: describeResponse('Success', operation.response),
      ...describeErrorResponses(operation),
    },
  };
}

function describeErrorResponses(operation: Operation): Record<number, ResponseConfig> {
  const errorCodes = listErrorCodes(operation);
  const responses: Record<number, ResponseConfig> = {};
  for (const status of new Set(errorCodes.map(code => ERROR_STATUSES[code]))) {
    const description = errorCodes.filter(code => ERROR_STATUSES[code] === status).join(', ');
    const schema = status === 409 && operation.conflict ? operation.conflict : errorBodySchema;
    responses[status] = describeResponse(description, schema);
  }
  return responses;
}

function listErrorCodes({ errors, params, query, body, isPublic }: Operation): ErrorCode[] {
  const errorCodes = new Set(errors).add('database_unavailable');
  if (params ?? query ?? body) errorCodes.add('validation_failed');
  if (params) errorCodes.add('not_found');
  if (body) errorCodes.add('payload_too_large');
  if (!isPublic) errorCodes.add('invalid_token');
  return [...errorCodes];
}

function describeResponse(description: string, schema: z.ZodType | undefined): ResponseConfig {
  return { description, content: schema && { 'application/json': { schema } } };
}
