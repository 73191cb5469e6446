import { setTimeout as sleep } from "node:timers/promises";
import { ApiError, isStaff } from "@rollaway/contracts";
import type { Actor, Context } from "../lib/context";
import { reloadActor } from "../services/actor.service";
import { changedStandings, chatFrames, type Signal } from "../services/signal.service";
import type { Peer } from "./peer";

/** However fast an academy changes, its sockets are looked over no more often than this. */
const ROUND_MS = 750;

interface Seat {
  peer: Peer;
  actor: Actor;
}

interface Room {
  seats: Set<Seat>;
  hasChanged?: boolean;
  needsRound?: boolean;
  isInRound?: boolean;
}

/** This instance's signed-in sockets, by academy and by member. */
export class Hub {
  private readonly rooms = new Map<string, Room>();
  private readonly seatsByMember = new Map<string, Set<Seat>>();
  private readonly context: Context;

  constructor(context: Context) {
    this.context = context;
  }

  join(peer: Peer, actor: Actor): void {
    const seat = { peer, actor };
    const room = this.rooms.get(actor.academyId) ?? { seats: new Set() };
    const own = this.seatsByMember.get(actor.id) ?? new Set();
    room.seats.add(seat);
    this.rooms.set(actor.academyId, room);
    this.seatsByMember.set(actor.id, own.add(seat));
    peer.onClose(() => {
      room.seats.delete(seat);
      own.delete(seat);
      if (room.seats.size === 0) this.rooms.delete(actor.academyId);
      if (own.size === 0) this.seatsByMember.delete(actor.id);
    });
    // Access may have ended between its check and now.
    void this.makeRounds(room);
  }

  academyChanged(academyId: string): void {
    const room = this.rooms.get(academyId);
    if (!room) return;
    room.hasChanged = true;
    void this.makeRounds(room);
  }

  signInEnded(signInId: string): void {
    for (const { seats } of this.rooms.values())
      for (const { peer, actor } of seats) if (actor.signInId === signInId) peer.refuse(new ApiError("signed_out"));
  }

  deliver(memberId: string, news: Signal): void {
    for (const { peer, actor } of this.seatsByMember.get(memberId) ?? []) {
      const sendFrames = async (): Promise<void> => {
        if (news.type === "sync") return peer.send(news);
        const scope = { ...this.context, actor: await reloadActor(this.context, actor) };
        for (const frame of await chatFrames(scope, news)) peer.send(frame);
      };
      // A client that reconnects pulls, so closing loses nothing.
      void peer.inTurn(sendFrames, (error) =>
        peer.refuse(error instanceof ApiError ? error : new ApiError("unavailable")),
      );
    }
  }

  /** After a gap in notifications, anything may have happened. */
  catchUp(): void {
    for (const room of this.rooms.values()) {
      for (const { peer } of room.seats) peer.send({ type: "sync" });
      void this.makeRounds(room);
    }
  }

  private async makeRounds(room: Room): Promise<void> {
    room.needsRound = true;
    if (room.isInRound) return;
    room.isInRound = true;
    while (room.needsRound && room.seats.size > 0) {
      room.needsRound = false;
      if (room.hasChanged) this.announceChange(room);
      await this.reviewStandings([...room.seats]).catch((error: unknown) => {
        this.context.log.warn({ err: error }, "sockets not reviewed");
        room.needsRound = true;
      });
      await sleep(ROUND_MS, null, { ref: false });
    }
    room.isInRound = false;
  }

  // Families hear of their own news by a signal. The rest waits, or each tap would make every parent pull.
  private announceChange(room: Room): void {
    room.hasChanged = false;
    for (const { peer, actor } of room.seats) {
      if (isStaff(actor.role)) peer.send({ type: "sync" });
      else peer.isBehind = true;
    }
  }

  private async reviewStandings(seats: Seat[]): Promise<void> {
    const actors = seats.map((seat) => seat.actor);
    for (const { index, signedIn, scopeEpoch } of await changedStandings(this.context, actors)) {
      const { peer, actor } = seats[index] as Seat;
      if (!signedIn || scopeEpoch === null) {
        peer.refuse(new ApiError(signedIn ? "not_a_member" : "signed_out"));
      } else {
        actor.scopeEpoch = scopeEpoch;
        peer.send({ type: "sync" });
      }
    }
  }
}
