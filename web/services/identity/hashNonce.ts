/** Returns the lower-case hexadecimal SHA-256 that the server expects in the token's `nonce` claim. */
export async function hashNonce(nonce: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(nonce),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
