import { z } from 'zod';

import { signOut } from '../../src/Api/generated';
import { zProfile, zSession } from '../../src/Api/generated/zod.gen';
import { buildError, buildValidationError, type ContractCase, NO_CONTENT } from './contract-case';

export const SESSION_CASES: ContractCase[] = [
  {
    operationId: 'getHealth',
    condition: 'a running server',
    expected: { status: 200, schema: z.object({ status: z.literal('ok') }) },
  },
  {
    operationId: 'signIn',
    condition: 'valid credentials',
    arrangeRequest: ({ tenant }) => ({ body: tenant.credentials }),
    expected: { status: 200, schema: zSession },
  },
  {
    operationId: 'signIn',
    condition: 'a wrong password',
    arrangeRequest: ({ tenant }) => ({ body: { ...tenant.credentials, password: 'wrong' } }),
    expected: buildError(401, 'invalid_credentials'),
  },
  {
    operationId: 'signIn',
    condition: 'an empty password',
    arrangeRequest: ({ tenant }) => ({ body: { ...tenant.credentials, password: '' } }),
    expected: buildValidationError('password'),
  },
  {
    operationId: 'refreshAccessToken',
    condition: 'a valid refresh token',
    arrangeRequest: ({ refreshToken }) => ({ body: { refreshToken } }),
    expected: { status: 200, schema: zSession.pick({ accessToken: true }) },
  },
  {
    operationId: 'refreshAccessToken',
    condition: 'a revoked refresh token',
    async arrangeRequest({ client, refreshToken }) {
      await signOut({ client, body: { refreshToken } });
      return { body: { refreshToken } };
    },
    expected: buildError(401, 'invalid_token'),
  },
  {
    operationId: 'signOut',
    condition: 'a valid refresh token',
    arrangeRequest: ({ refreshToken }) => ({ body: { refreshToken } }),
    expected: NO_CONTENT,
  },
  {
    operationId: 'getProfile',
    condition: 'a valid access token',
    expected: { status: 200, schema: zProfile },
  },
];
