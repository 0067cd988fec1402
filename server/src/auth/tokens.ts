import { createHash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import { queryOptionalRow, type Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';

/** The staff user on whose behalf a request runs. */
export interface Caller {
  tenantId: string;
  staffUserId: string;
}

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

// A token has 256 random bits, so its hash needs no salt or key stretching.
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function issueRefreshToken(database: Queryable, caller: Caller): Promise<string> {
  const refreshToken = generateToken();
  await database.query(
    `INSERT INTO refresh_tokens (token_hash, tenant_id, staff_user_id, expires_at)
     VALUES ($1, $2, $3, now() + interval '30 days')`,
    [hashToken(refreshToken), caller.tenantId, caller.staffUserId],
  );
  return refreshToken;
}

/** Throws `invalid_token` if `refreshToken` is unknown or expired, or its staff user is disabled. */
export async function issueAccessToken(database: Queryable, refreshToken: string): Promise<string> {
  const accessToken = generateToken();
  // The row lock turns a concurrent sign-out into zero rows instead of a foreign key violation.
  const { rowCount } = await database.query(
    `INSERT INTO access_tokens (token_hash, refresh_token_hash, tenant_id, staff_user_id, expires_at)
     SELECT $1, token.token_hash, token.tenant_id, token.staff_user_id, now() + interval '15 minutes'
     FROM refresh_tokens token
     JOIN staff_users staff ON (staff.tenant_id, staff.id) = (token.tenant_id, token.staff_user_id)
     WHERE token.token_hash = $2 AND token.expires_at > now() AND staff.disabled_at IS NULL
     FOR KEY SHARE OF token`,
    [hashToken(accessToken), hashToken(refreshToken)],
  );
  if (rowCount === 0) {
    throw new ApiError('invalid_token', 'refreshToken is unknown, expired or revoked');
  }
  return accessToken;
}

/** Also revokes the access tokens that were issued for `refreshToken`. */
export async function revokeRefreshToken(database: Queryable, refreshToken: string): Promise<void> {
  await database.query('DELETE FROM refresh_tokens WHERE token_hash = $1', [
    hashToken(refreshToken),
  ]);
}

export async function authenticateRequest(database: Queryable, request: Request): Promise<Caller> {
  const accessToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (accessToken === undefined) {
    throw new ApiError('invalid_token', 'The Authorization header has no bearer token');
  }
  const caller = await queryOptionalRow<Caller>(
    database,
    {
      name: 'authenticate',
      text: `SELECT token.tenant_id AS "tenantId", token.staff_user_id AS "staffUserId"
             FROM access_tokens token
             JOIN staff_users staff ON (staff.tenant_id, staff.id) = (token.tenant_id, token.staff_user_id)
             WHERE token.token_hash = $1 AND token.expires_at > now() AND staff.disabled_at IS NULL`,
    },
    [hashToken(accessToken)],
  );
  if (caller === null) {
    throw new ApiError('invalid_token', 'The access token is unknown, expired or revoked');
  }
  return caller;
}
