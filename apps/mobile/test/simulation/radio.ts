import { ApiError } from "@rollaway/contracts";
import { asResponse } from "./server";

const PORTAL_STATUSES = [200, 200, 400, 401, 403, 404, 500, 511];

function apiError(code) {
  const error = new ApiError(code);
  return { status: error.status, text: JSON.stringify(error.toReply()) };
}

/** A phone's network. A request and its reply each travel in a step of their own, and each may meet a fault. */
export function createRadio({ academy, dice, fates, stragglers, poisonedIds }) {
  let flights = [];

  function end(flight, reply?) {
    flights = flights.filter((other) => other !== flight);
    if (reply) flight.resolve(asResponse(reply));
    else flight.reject(new TypeError("Network request failed"));
  }

  async function arrive(flight) {
    const isPoisoned = [...poisonedIds].some((id) => flight.request.body?.includes(id));
    flight.reply = isPoisoned ? apiError("server_fault") : await academy.receive(flight.request);
  }

  /** The phone gives up on it, but it may still reach the server, after requests that were sent later. */
  function abandon(flight) {
    if (!flight.reply) stragglers.push(flight.request);
    end(flight);
  }

  const requestFates = {
    "request dropped": end,
    "request delayed": abandon,
    "request repeated": (flight) => stragglers.push(flight.request) && arrive(flight),
    "captive portal": (flight) =>
      end(flight, { status: dice.pick(PORTAL_STATUSES), text: "<html>Join our Wi-Fi</html>" }),
    "server busy": (flight) => end(flight, apiError(dice.pick(["unavailable", "too_fast"]))),
  };
  const replyFates = {
    "reply dropped": end,
    "reply cut short": (flight) => end(flight, { ...flight.reply, text: flight.reply.text.slice(0, -2) }),
  };

  return {
    isBusy: () => flights.length > 0,
    abandonAll: () => [...flights].map(abandon),
    fetchFor:
      (life) =>
      (url, { signal, ...init }) =>
        new Promise((resolve, reject) => {
          const flight = { request: { url, ...init }, resolve, reject };
          if (life.isOver || signal.aborted) return end(flight);
          flights.push(flight);
          signal.addEventListener("abort", () => flights.includes(flight) && abandon(flight));
        }),
    async step() {
      const flight = dice.pick(flights);
      const { request, reply } = flight;
      const fate = dice.weighted(fates);
      const fault = (reply ? replyFates : requestFates)[fate];
      if (fault) await fault(flight);
      else if (reply) end(flight, reply);
      else await arrive(flight);
      const outcome = fault ? fate : reply ? "answered" : `arrives (${flight.reply.status})`;
      return `${request.method} ${new URL(request.url).pathname} ${outcome}`;
    },
  };
}
