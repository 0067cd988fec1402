import { CompactEncrypt, compactDecrypt } from 'jose';

/** Returns `secret` as a compact JWE, encrypted with the 32-byte `encryptionKey`. */
export function encryptSecret(secret: string, encryptionKey: Uint8Array): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(encryptionKey);
}

export async function decryptSecret(
  encryptedSecret: string,
  encryptionKey: Uint8Array,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedSecret, encryptionKey);
  return new TextDecoder().decode(plaintext);
}
