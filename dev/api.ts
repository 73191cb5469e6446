import { createAdapters } from "../apps/api/src/adapters";
import type { Settings } from "../apps/api/src/config/env";
import { type Backend, launch } from "../apps/api/src/launch";
import { findUser } from "../apps/api/src/services/account.service";
import { loadCaller } from "../apps/api/src/services/actor.service";
import { startSignIn } from "../apps/api/src/services/sign-in.service";
import { DEMO_LOGINS } from "./logins";
import { createPushStandIn } from "./push-stand-in";

/** The real API and worker, handed two stand-ins: pushes go to the terminal, and each demo login has a fixed token. */
export async function launchDevApi(settings: Settings): Promise<Backend> {
  const real = await createAdapters(settings);
  const signInIds = new Map<string, string | null>();

  async function standingSignIn(email: string, now: Date): Promise<string | null> {
    const known = signInIds.get(email);
    if (known && (await loadCaller(backend.context, known).catch(() => null))) return known;
    const user = await findUser(backend.context, email);
    if (!user) return null;
    const { accessToken } = await startSignIn(backend.context, user.id);
    const signInId = await real.accessTokens.verify(accessToken, now);
    signInIds.set(email, signInId);
    return signInId;
  }

  const backend = await launch(settings, {
    ...real,
    push: createPushStandIn(console.log),
    accessTokens: {
      ...real.accessTokens,
      verify(token, now) {
        const login = Object.values(DEMO_LOGINS).find((candidate) => candidate.token === token);
        return login ? standingSignIn(login.email, now) : real.accessTokens.verify(token, now);
      },
    },
  });
  return backend;
}
