import type { Push, PushSender } from "../apps/api/src/adapters/push";

export interface PushStandIn extends PushSender {
  sent: Push[];
  /** Pushes to these are taken, and their receipts say that the device is gone. */
  deadTokens: Set<string>;
}

/** Keeps pushes instead of relaying them. */
export function createPushStandIn(announce?: (line: string) => void): PushStandIn {
  const sent: Push[] = [];
  const deadTokens = new Set<string>();
  return {
    sent,
    deadTokens,
    async send(pushes) {
      sent.push(...pushes);
      for (const { title, body } of pushes) announce?.(`Push: ${title}. ${body}`);
      return pushes.map((push) => ({ receiptId: btoa(push.token) }));
    },
    readReceipts: async (ids) => Object.fromEntries(ids.map((id) => [id, { tokenIsDead: deadTokens.has(atob(id)) }])),
  };
}
