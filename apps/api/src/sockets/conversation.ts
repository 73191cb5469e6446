import { ApiError, type ClientFrame, clientFrameSchema, MAX_BATCH, parseInput } from "@rollaway/contracts";
import type { WebSocket } from "ws";
import type { Actor, Context, Scope } from "../lib/context";
import { toApiError } from "../middlewares/errors";
import { authenticate, chooseActor, reloadActor } from "../services/actor.service";
import { readThread, sendMessages } from "../services/message.service";
import { writeAcademy } from "../services/write.service";
import type { Hub } from "./hub";
import { Peer } from "./peer";

const AUTH_WITHIN_MS = 10_000;
/** A socket must show a fresh token this often, or a stolen one would listen for as long as the sign-in lasts. */
const LIFETIME_MS = 30 * 60_000;
const MAX_WAITING_FRAMES = MAX_BATCH;

type AuthFrame = Extract<ClientFrame, { type: "auth" }>;

function parseFrame(text: string): ClientFrame {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError("bad_input", "That frame isn't valid JSON.");
  }
  return parseInput(clientFrameSchema, json);
}

async function act(scope: Scope, peer: Peer, frame: Exclude<ClientFrame, AuthFrame>): Promise<void> {
  if (frame.type === "message.read")
    return writeAcademy(scope, scope.actor.academyId, (write) => readThread(write, frame.threadId, frame.upTo));
  for (const result of await sendMessages(scope, [frame])) peer.send({ type: "message.result", ...result });
}

/** Answers one client's frames, in order. It signs in by its upgrade request's headers, or by its first frame. */
export function converse(context: Context, hub: Hub, socket: WebSocket, fromHeaders?: Omit<AuthFrame, "type">): void {
  const peer = new Peer(socket);
  let actor: Actor | undefined;
  let waitingFrames = 0;
  let deadline = setTimeout(() => peer.refuse(new ApiError("bad_input")), AUTH_WITHIN_MS);
  peer.onClose(() => clearTimeout(deadline));

  async function signIn({ accessToken, memberId }: Omit<AuthFrame, "type">): Promise<void> {
    if (actor) throw new ApiError("bad_input", "This socket is already signed in.");
    actor = chooseActor(await authenticate(context, accessToken), memberId);
    if (!peer.isOpen) return;
    clearTimeout(deadline);
    deadline = setTimeout(() => socket.close(1000), LIFETIME_MS);
    hub.join(peer, actor);
    peer.send({ type: "ready" });
  }

  async function answer(text: string): Promise<void> {
    const frame = parseFrame(text);
    if (frame.type === "auth") return signIn(frame);
    if (!actor) throw new ApiError("signed_out");
    await act({ ...context, actor: await reloadActor(context, actor) }, peer, frame);
  }

  function fail(cause: unknown): void {
    const error = toApiError(cause);
    if (error.status >= 500) context.log.error({ err: cause }, "socket frame failed");
    peer.send({ type: "error", ...error.toReply() });
    if (!actor || error.code === "signed_out" || error.code === "not_a_member") peer.refuse(error);
  }

  if (fromHeaders) void peer.inTurn(() => signIn(fromHeaders), fail);
  socket.on("message", async (data) => {
    if (waitingFrames >= MAX_WAITING_FRAMES) return peer.refuse(new ApiError("too_fast"));
    waitingFrames++;
    await peer.inTurn(() => answer(String(data)), fail);
    waitingFrames--;
  });
}
