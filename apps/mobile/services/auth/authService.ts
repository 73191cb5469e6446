import { ApiError, type Tokens } from "@rollaway/contracts";
import type { SyncService } from "../sync/syncService";

/** Holds the one sign-in that this device has. */
export interface AuthService {
  hold(accountId: string, tokens: Tokens): Promise<void>;
  release(): Promise<void>;
  /** Runs `use`, and again with a fresh token if the API says `signed_out`. Rejects with that error once the sign-in is over. */
  withAccessToken<Result>(accountId: string, use: (accessToken: string) => Promise<Result>): Promise<Result>;
}

/** Where the tokens rest between runs. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

// The account's id travels with the tokens, so one person's queue can never be sent as another.
type HeldSignIn = Tokens & { accountId: string };

const MAX_TRIES = 3;

export function isSignedOut(error: unknown): boolean {
  return error instanceof ApiError && error.code === "signed_out";
}

export function createAuthService(vault: Vault, sync: SyncService): AuthService {
  let held: HeldSignIn | null | undefined;
  let refreshing: Promise<void> | undefined;

  async function current(accountId: string): Promise<HeldSignIn> {
    if (held === undefined) {
      // A locked phone's vault throws. That passes on as a failure to retry, not as a sign-out.
      const stored: HeldSignIn | null = JSON.parse((await vault.read()) ?? "null");
      if (held === undefined) held = stored;
    }
    if (held?.accountId !== accountId) throw new ApiError("signed_out");
    return held;
  }

  async function hold(accountId: string, { accessToken, refreshToken }: Tokens): Promise<void> {
    const signIn = { accountId, accessToken, refreshToken };
    // Stored before use: using a refresh token retires the one before it, which a restart would otherwise present.
    await vault.write(JSON.stringify(signIn));
    held = signIn;
  }

  async function refresh(stale: HeldSignIn): Promise<void> {
    const tokens = await sync.send("refresh", { body: { refreshToken: stale.refreshToken } });
    if (held !== stale) return;
    await hold(stale.accountId, tokens).catch(() => {
      // A full phone must still sync. The stored refresh token stays good for as long as its successor goes unused.
      if (held === stale) held = { ...stale, accessToken: tokens.accessToken };
    });
  }

  return {
    hold,
    async release() {
      held = null;
      await vault.clear();
    },
    // Only a refused refresh ends the sign-in. A new token can run out unused, while the app is in the background.
    async withAccessToken(accountId, use) {
      for (let tries = 0; tries < MAX_TRIES; tries++) {
        const signIn = await current(accountId);
        try {
          return await use(signIn.accessToken);
        } catch (error) {
          if (!isSignedOut(error)) throw error;
        }
        if (held !== signIn) continue;
        refreshing ??= refresh(signIn).finally(() => {
          refreshing = undefined;
        });
        await refreshing;
      }
      throw new ApiError("unavailable");
    },
  };
}
