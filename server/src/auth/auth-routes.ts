import { z } from 'zod';
import type { Queryable } from '../database/queries.js';
import { defineOperation, definePublicOperation } from '../http/operation.js';
import { getStaffUser, getTenant } from '../tenants/tenant-queries.js';
import {
  credentialsSchema,
  profileSchema,
  refreshTokenBodySchema,
  sessionSchema,
  type Profile,
} from './auth-schemas.js';
import { verifyCredentials } from './sign-in.js';
import { issueAccessToken, issueRefreshToken, revokeRefreshToken, type Caller } from './tokens.js';

export const authOperations = [
  definePublicOperation(
    {
      operationId: 'signIn',
      summary: "Sign in with the password of the tenant's membership system",
      method: 'post',
      path: '/auth/login',
      body: credentialsSchema,
      response: sessionSchema,
      errors: [
        'organization_required',
        'invalid_credentials',
        'rate_limited',
        'membership_system_unavailable',
      ],
    },
    async ({ body, request }, dependencies) => {
      const { pool } = dependencies;
      const caller = await verifyCredentials(dependencies, body, request.ip);
      const refreshToken = await issueRefreshToken(pool, caller);
      const accessToken = await issueAccessToken(pool, refreshToken);
      return { accessToken, refreshToken, ...(await getProfile(pool, caller)) };
    },
  ),

  definePublicOperation(
    {
      operationId: 'refreshAccessToken',
      summary: 'Issue a new access token',
      method: 'post',
      path: '/auth/refresh',
      body: refreshTokenBodySchema,
      response: z.object({ accessToken: z.string() }),
      errors: ['invalid_token'],
    },
    async ({ body }, { pool }) => ({
      accessToken: await issueAccessToken(pool, body.refreshToken),
    }),
  ),

  definePublicOperation(
    {
      operationId: 'signOut',
      summary: 'Revoke a refresh token and its access tokens',
      method: 'post',
      path: '/auth/logout',
      body: refreshTokenBodySchema,
      status: 204,
    },
    ({ body }, { pool }) => revokeRefreshToken(pool, body.refreshToken),
  ),

  defineOperation(
    {
      operationId: 'getProfile',
      summary: "Get the caller's tenant and staff user",
      method: 'get',
      path: '/me',
      response: profileSchema,
    },
    ({ caller }, { pool }) => getProfile(pool, caller),
  ),
];

async function getProfile(database: Queryable, caller: Caller): Promise<Profile> {
  return {
    tenant: await getTenant(database, caller.tenantId),
    staffUser: await getStaffUser(database, caller.tenantId, caller.staffUserId),
  };
}
