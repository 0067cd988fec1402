import { v4 as generateUuid } from 'uuid';

import type * as Api from '../../src/Api/generated';
import {
  zCredentials,
  zRefreshAccessTokenBody,
  zSignOutBody,
} from '../../src/Api/generated/zod.gen';
import { type RouteContext, RouteError } from './routing';
import type { TenantRecords } from './tenant-records';

/** Every staff user of the fake backend has this password. */
export const FAKE_BACKEND_PASSWORD = 'fake-backend-password';

type Caller = Pick<RouteContext, 'records' | 'staffUser'>;

export class FakeAuth {
  private readonly callersByRefreshToken = new Map<string, Caller>();
  private readonly refreshTokensByAccessToken = new Map<string, string>();

  constructor(private readonly tenants: TenantRecords[]) {}

  signIn(body: unknown): Api.Session {
    const { username, password, organization } = zCredentials.parse(body);
    const [caller, ...otherCallers] = this.tenants
      .filter(records => !organization || records.tenant.slug === organization)
      .flatMap(records => records.staffUsers.map(staffUser => ({ records, staffUser })))
      .filter(({ staffUser }) => staffUser.authSubject.toLowerCase() === username.toLowerCase());
    if (otherCallers.length > 0) {
      throw new RouteError(400, 'organization_required');
    }
    if (caller === undefined || password !== FAKE_BACKEND_PASSWORD) {
      throw new RouteError(401, 'invalid_credentials');
    }
    const refreshToken = generateUuid();
    this.callersByRefreshToken.set(refreshToken, caller);
    const { accessToken } = this.refreshAccessToken({ refreshToken });
    return {
      accessToken,
      refreshToken,
      tenant: caller.records.tenant,
      staffUser: caller.staffUser,
    };
  }

  refreshAccessToken(body: unknown): Api.RefreshAccessTokenResponse {
    const { refreshToken } = zRefreshAccessTokenBody.parse(body);
    if (!this.callersByRefreshToken.has(refreshToken)) {
      throw new RouteError(401, 'invalid_token');
    }
    const accessToken = generateUuid();
    this.refreshTokensByAccessToken.set(accessToken, refreshToken);
    return { accessToken };
  }

  signOut(body: unknown): void {
    this.callersByRefreshToken.delete(zSignOutBody.parse(body).refreshToken);
  }

  getCaller(accessToken = ''): Caller {
    const refreshToken = this.refreshTokensByAccessToken.get(accessToken) ?? '';
    const caller = this.callersByRefreshToken.get(refreshToken);
    if (caller === undefined) {
      throw new RouteError(401, 'invalid_token');
    }
    return caller;
  }

  /** The next request gets 401, and a refresh succeeds. */
  expireAccessTokens(): void {
    this.refreshTokensByAccessToken.clear();
  }

  /** The next request gets 401, and so does a refresh. */
  revokeSessions(): void {
    this.callersByRefreshToken.clear();
  }
}
