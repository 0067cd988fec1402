import type { AxiosAdapter } from 'axios';
import { ZodError } from 'zod';

import type { Profile } from '../../src/Api/generated';
import {
  type HttpRequest,
  type HttpResponse,
  parseRequest,
  settleResponse,
} from '../services/axios-messages';
import type { PresentCard } from '../services/present-card';
import { presentCard } from './card-payments';
import { contactRoutes } from './contact-routes';
import { eventRoutes } from './event-routes';
import { FakeAuth } from './fake-auth';
import { paymentRoutes } from './payment-routes';
import { defineRoute, type Route, RouteError } from './routing';
import { taskRoutes } from './task-routes';
import type { TenantRecords } from './tenant-records';

/**
 * Serves the API from memory. It implements only the rules that screens react to; tests/contract
 * compares its status codes and response shapes with the real server's.
 */
export interface FakeBackend {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  presentCard: PresentCard;
  auth: FakeAuth;
  /** The first tenant's data. */
  records: TenantRecords;
  sentReceipts: TenantRecords['sentReceipts'];
  addTenant(records: TenantRecords): void;
}

const AUTHENTICATED_ROUTES = [
  defineRoute<Profile>('GET /me', 200, ({ records, staffUser }) => ({
    tenant: records.tenant,
    staffUser,
  })),
  ...contactRoutes,
  ...taskRoutes,
  ...eventRoutes,
  ...paymentRoutes,
];

function findRoute({ method, path }: HttpRequest): { route: Route; id: string } {
  for (const route of AUTHENTICATED_ROUTES) {
    const match = `${method} ${path}`.match(`^${route.pattern.replace('{id}', '([^/]+)')}$`);
    if (match !== null) {
      return { route, id: match[1] ?? '' };
    }
  }
  throw new RouteError(404, 'not_found');
}

function createErrorResponse(error: unknown): HttpResponse {
  if (error instanceof ZodError) {
    const field = error.issues[0]?.path.join('.');
    return { status: 400, body: { code: 'validation_failed', message: error.message, field } };
  }
  if (error instanceof RouteError) {
    const { status, code, message, details } = error;
    return { status, body: { code, message, ...details } };
  }
  throw error;
}

export function createFakeBackend(records: TenantRecords): FakeBackend {
  const tenants = [records];
  const auth = new FakeAuth(tenants);
  const storedResponses = new Map<string, HttpResponse>();

  function handleAuthenticatedRequest(request: HttpRequest): HttpResponse {
    const { accessToken, idempotencyKey, query, body } = request;
    const caller = auth.getCaller(accessToken);
    const { route, id } = findRoute(request);
    const responseKey = `${caller.staffUser.id} ${idempotencyKey}`;
    const response = storedResponses.get(responseKey) ?? {
      status: route.status,
      body: route.handleRequest({ ...caller, id, query, body }),
    };
    if (idempotencyKey !== undefined) {
      storedResponses.set(responseKey, response);
    }
    return response;
  }

  function handleRequest(request: HttpRequest): HttpResponse {
    switch (`${request.method} ${request.path}`) {
      case 'GET /health':
        return { status: 200, body: { status: 'ok' } };
      case 'POST /auth/login':
        return { status: 200, body: auth.signIn(request.body) };
      case 'POST /auth/refresh':
        return { status: 200, body: auth.refreshAccessToken(request.body) };
      case 'POST /auth/logout':
        auth.signOut(request.body);
        return { status: 204 };
      case 'POST /webhooks/stripe':
        // There is no signing secret, so no signature is valid.
        throw new RouteError(400, 'invalid_signature');
      default:
        return handleAuthenticatedRequest(request);
    }
  }

  return {
    apiUrl: 'https://fake-backend.invalid',
    httpAdapter(config) {
      try {
        return settleResponse(config, handleRequest(parseRequest(config)));
      } catch (error) {
        return settleResponse(config, createErrorResponse(error));
      }
    },
    presentCard: (clientSecret, outcome) => presentCard(tenants, clientSecret, outcome),
    auth,
    records,
    sentReceipts: records.sentReceipts,
    addTenant(otherRecords) {
      tenants.push(otherRecords);
    },
  };
}
