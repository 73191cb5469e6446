import { createHash, createHmac, randomBytes } from "node:crypto";

export function randomToken(): string {
  return randomBytes(24).toString("hex");
}

/** For random tokens, which are too long to guess. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** For values that could be guessed from a plain hash: short codes, addresses and request bodies. */
export function keyedHash(secret: string, ...parts: unknown[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}
