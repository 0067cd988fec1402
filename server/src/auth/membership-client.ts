import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { decryptSecret } from '../tenants/secret-encryption.js';
import type { MembershipSystem } from '../tenants/tenant-queries.js';

/** Leaves time to respond within the app's 15 seconds. */
const DEFAULT_TIMEOUT_MS = 10_000;

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const tokenUrlSchema = z.union(
  [
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: LOOPBACK_HOSTNAME_PATTERN }),
  ],
  'Expected an https:// URL, or an http:// URL on loopback',
);

/** The token is never used, so no other field, such as a null `refresh_token`, may fail a sign-in. */
const tokenResponseSchema = z.object({ access_token: z.string().min(1) });

const errorResponseSchema = z.object({ error: z.string() });

export interface MembershipClient {
  /** Throws `membership_system_unavailable` unless `system` accepts or rejects the password. */
  verifyPassword(system: MembershipSystem, username: string, password: string): Promise<boolean>;
}

/** Returns a client that verifies passwords with the OAuth 2 password grant. */
export function createMembershipClient(
  encryptionKey: Uint8Array,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MembershipClient {
  return {
    async verifyPassword(system, username, password) {
      try {
        const response = await fetch(tokenUrlSchema.parse(system.tokenUrl), {
          method: 'POST',
          headers: await createHeaders(system, encryptionKey),
          body: new URLSearchParams({
            grant_type: 'password',
            username,
            password,
            ...(system.scope !== null && { scope: system.scope }),
          }),
          // Following a redirect would send the password to another URL.
          redirect: 'manual',
          signal: AbortSignal.timeout(timeoutMs),
        });
        return await isPasswordAccepted(response);
      } catch (cause) {
        const message = 'The membership system neither accepted nor rejected the password';
        throw new ApiError('membership_system_unavailable', message, {}, { cause });
      }
    },
  };
}

async function createHeaders(
  { clientId, encryptedClientSecret }: MembershipSystem,
  encryptionKey: Uint8Array,
): Promise<Headers> {
  const headers = new Headers({ Accept: 'application/json' });
  if (clientId !== null) {
    const clientSecret =
      encryptedClientSecret === null
        ? ''
        : await decryptSecret(encryptedClientSecret, encryptionKey);
    // Membership systems take plain HTTP Basic, without OAuth 2's percent-encoding.
    const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
    headers.set('Authorization', `Basic ${credentials}`);
  }
  return headers;
}

/** Throws if `response` holds neither an access token nor the error `invalid_grant`. */
async function isPasswordAccepted(response: Response): Promise<boolean> {
  const body = await response.json().catch(() => null);
  if (response.ok && tokenResponseSchema.safeParse(body).success) {
    return true;
  }
  const errorCode = errorResponseSchema.safeParse(body).data?.error;
  if (errorCode === 'invalid_grant' && response.status < 500) {
    return false;
  }
  throw new Error(
    `The token endpoint returned status ${response.status} with ${errorCode ?? 'no error code'}`,
  );
}
