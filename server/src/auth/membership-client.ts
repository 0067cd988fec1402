import {
  Configuration,
  ResponseBodyError,
  WWWAuthenticateChallengeError,
  allowInsecureRequests,
  genericGrantRequest,
  type ClientAuth,
} from 'openid-client';
import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { decryptSecret } from '../tenants/secret-encryption.js';
import type { MembershipSystem } from '../tenants/tenant-queries.js';

/** Leaves time to respond within the app's 15 seconds. */
const DEFAULT_TIMEOUT_SECONDS = 10;

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const tokenUrlSchema = z.union(
  [
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: LOOPBACK_HOSTNAME_PATTERN }),
  ],
  'Expected an https:// URL, or an http:// URL on loopback',
);

export interface MembershipClient {
  /** Throws `membership_system_unavailable` unless `system` accepts or rejects the password. */
  verifyPassword(system: MembershipSystem, username: string, password: string): Promise<boolean>;
}

/** Returns a client that verifies passwords with the OAuth 2 password grant. */
export function createMembershipClient(
  encryptionKey: Uint8Array,
  timeoutSeconds = DEFAULT_TIMEOUT_SECONDS,
): MembershipClient {
  return {
    async verifyPassword(system, username, password) {
      try {
        const configuration = await createConfiguration(system, encryptionKey);
        configuration.timeout = timeoutSeconds;
        await genericGrantRequest(configuration, 'password', {
          username,
          password,
          ...(system.scope !== null && { scope: system.scope }),
        });
        return true;
      } catch (error) {
        const errorCode = await readOAuthErrorCode(error);
        if (errorCode === 'invalid_grant') {
          return false;
        }
        throw new ApiError(
          'membership_system_unavailable',
          `The membership system did not verify the password: ${errorCode ?? 'no valid response'}`,
          {},
          { cause: error },
        );
      }
    },
  };
}

async function readOAuthErrorCode(error: unknown): Promise<string | undefined> {
  // The library leaves the body unread when the response has a WWW-Authenticate header.
  if (error instanceof WWWAuthenticateChallengeError) {
    const body = await error.response.json().catch(() => null);
    return z.object({ error: z.string() }).safeParse(body).data?.error;
  }
  return error instanceof ResponseBodyError ? error.error : undefined;
}

async function createConfiguration(
  system: MembershipSystem,
  encryptionKey: Uint8Array,
): Promise<Configuration> {
  const tokenUrl = new URL(tokenUrlSchema.parse(system.tokenUrl));
  const clientSecret =
    system.encryptedClientSecret === null
      ? ''
      : await decryptSecret(system.encryptedClientSecret, encryptionKey);
  const configuration = new Configuration(
    { issuer: tokenUrl.origin, token_endpoint: tokenUrl.href },
    // The library requires a client id even when the request carries none.
    system.clientId ?? 'lapel',
    undefined,
    createClientAuthentication(system.clientId, clientSecret),
  );
  if (tokenUrl.protocol === 'http:') {
    allowInsecureRequests(configuration);
  }
  return configuration;
}

/**
 * Sends plain HTTP Basic credentials, or nothing without `clientId`. The library's own methods
 * percent-encode the credentials or add a `client_id` parameter, and membership systems take neither.
 */
function createClientAuthentication(clientId: string | null, clientSecret: string): ClientAuth {
  return (_server, _client, _body, headers) => {
    if (clientId !== null) {
      const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
      headers.set('Authorization', `Basic ${credentials}`);
    }
  };
}
