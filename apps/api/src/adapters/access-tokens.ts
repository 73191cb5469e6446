import { subtle } from "node:crypto";
import { addMinutes } from "date-fns";
import { jwtVerify, SignJWT } from "jose";

export interface AccessTokens {
  issue(signInId: string, now: Date): Promise<string>;
  /** The sign-in that the token stands for, or null. */
  verify(token: string, now: Date): Promise<string | null>;
}

const LIFETIME_MINUTES = 15;

export async function createAccessTokens(secret: string): Promise<AccessTokens> {
  const key = await subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
  return {
    issue: (signInId, now) =>
      new SignJWT({ sub: signInId })
        .setProtectedHeader({ alg: "HS256" })
        .setIssuedAt(now)
        .setExpirationTime(addMinutes(now, LIFETIME_MINUTES))
        .sign(key),
    verify: (token, now) =>
      jwtVerify(token, key, { algorithms: ["HS256"], currentDate: now }).then(
        ({ payload }) => payload.sub ?? null,
        () => null,
      ),
  };
}
