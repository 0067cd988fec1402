import type { Keychain } from '../Services/device-services';

export interface StoredTokens {
  staffUserId: string;
  /** The token issued at sign-in. Refreshed ones last 15 minutes and stay in memory. */
  accessToken: string;
  refreshToken: string;
}

export async function readTokens(keychain: Keychain): Promise<StoredTokens | null> {
  const secret = await keychain.readSecret();
  return secret === null ? null : (JSON.parse(secret) as StoredTokens);
}

export function writeTokens(keychain: Keychain, tokens: StoredTokens): Promise<void> {
  return keychain.writeSecret(JSON.stringify(tokens));
}
