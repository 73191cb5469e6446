import { ApiError } from "@rollaway/contracts";
import { toFetchResponse } from "./server";

const CAPTIVE_PORTAL_STATUSES = [200, 200, 400, 401, 403, 404, 500, 511];

export const NETWORK_FAULT_NAMES = [
  "dropRequest",
  "delayRequest",
  "duplicateRequest",
  "respondAsCaptivePortal",
  "respondAsOverloaded",
  "dropResponse",
  "truncateResponse",
];

function createErrorResponse(code) {
  const error = new ApiError(code);
  return { status: error.status, text: JSON.stringify(error.toReply()) };
}

export function describeRequest({ method, url }) {
  return `${method} ${new URL(url).pathname}`;
}

/** One phone's network. A request and its response are delivered in separate steps, and a fault can replace either. */
export function createSimulatedNetwork({ academy, random, networkFaultWeights, delayedRequests, failingIds }) {
  const pendingCalls = new Set();

  function resolveCall(call, response) {
    pendingCalls.delete(call);
    call.resolve(toFetchResponse(response));
  }

  function rejectCall(call) {
    pendingCalls.delete(call);
    call.reject(new TypeError("Network request failed"));
  }

  /** Fails the call on the phone. An undelivered request can still reach the server, after later requests. */
  function abortCall(call) {
    if (!pendingCalls.has(call)) return;
    if (!call.response) delayedRequests.push(call.request);
    rejectCall(call);
  }

  async function deliverRequest(call) {
    const hasFailingId = [...failingIds].some((id) => call.request.body?.includes(id));
    call.response = hasFailingId ? createErrorResponse("server_fault") : await academy.handleRequest(call.request);
  }

  const requestSteps = {
    deliverRequest,
    dropRequest: rejectCall,
    delayRequest: abortCall,
    duplicateRequest(call) {
      delayedRequests.push(call.request);
      return deliverRequest(call);
    },
    respondAsCaptivePortal: (call) =>
      resolveCall(call, { status: random.pickItem(CAPTIVE_PORTAL_STATUSES), text: "<html>Join our Wi-Fi</html>" }),
    respondAsOverloaded: (call) => resolveCall(call, createErrorResponse(random.pickItem(["unavailable", "too_fast"]))),
  };

  const responseSteps = {
    deliverResponse: (call) => resolveCall(call, call.response),
    dropResponse: rejectCall,
    truncateResponse: (call) => resolveCall(call, { ...call.response, text: call.response.text.slice(0, -2) }),
  };

  return {
    hasPendingCalls: () => pendingCalls.size > 0,

    abortPendingCalls() {
      for (const call of pendingCalls) abortCall(call);
    },

    createFetch(appProcess) {
      return (url, { signal, ...init }) =>
        new Promise((resolve, reject) => {
          const call = { request: { url, ...init }, resolve, reject };
          if (appProcess.hasExited || signal.aborted) return rejectCall(call);
          pendingCalls.add(call);
          signal.addEventListener("abort", () => abortCall(call));
        });
    },

    /** Advances one pending call, and returns the trace event. */
    async runStep() {
      const call = random.pickItem([...pendingCalls]);
      const steps = call.response ? responseSteps : requestSteps;
      const deliveryName = call.response ? "deliverResponse" : "deliverRequest";
      const faultName = random.pickWeightedKey(networkFaultWeights);
      const stepName = faultName in steps ? faultName : deliveryName;
      await steps[stepName](call);
      return `${stepName} ${describeRequest(call.request)} ${call.response?.status ?? ""}`;
    },
  };
}
