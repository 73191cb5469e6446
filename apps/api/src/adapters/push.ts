import { PUSH_CHANNEL, type PushedNotice } from "@rollaway/contracts";
import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from "expo-server-sdk";
import type { Settings } from "../config/env";

export const MAX_PUSHES_AT_ONCE = Expo.pushNotificationChunkSizeLimit;

export interface Push {
  token: string;
  title: string;
  body: string;
  notice: PushedNotice;
}

export interface PushReceipt {
  /** The app is gone from the device, or may no longer notify. */
  tokenIsDead?: boolean;
  /** The relay's name for any other failure, such as `InvalidCredentials`. */
  fault?: string;
}

export interface PushSender {
  /** Answers in the order sent. A push that the relay took has a `receiptId`. */
  send(pushes: Push[]): Promise<(PushReceipt & { receiptId?: string })[]>;
  /** Leaves out the receipts that aren't ready. */
  readReceipts(receiptIds: string[]): Promise<Record<string, PushReceipt>>;
}

const SWITCHED_OFF: PushSender = { send: async () => [], readReceipts: async () => ({}) };

function toExpoMessage({ token, title, body, notice }: Push): ExpoPushMessage {
  // A renewed notice replaces its earlier alert: by `collapseId` on iOS, and by `tag` on Android.
  const replacing = { collapseId: notice.id, tag: notice.id };
  return {
    to: token,
    title,
    body,
    data: notice,
    sound: "default",
    priority: "high",
    channelId: PUSH_CHANNEL,
    ...replacing,
  };
}

function toReceipt(answer: ExpoPushReceipt): PushReceipt {
  if (answer.status === "ok") return {};
  const fault = answer.details?.error ?? "Unknown";
  return fault === "DeviceNotRegistered" ? { tokenIsDead: true } : { fault };
}

// The relay's own words can quote tokens, and a failed job's error is stored and logged.
function withoutTokens(error: { code?: string; statusCode?: number }): never {
  throw new Error(`The push relay didn't take a request (${error.code ?? error.statusCode ?? "no answer"})`);
}

export function createPushSender({ PUSH_ENABLED, EXPO_ACCESS_TOKEN }: Settings): PushSender {
  if (!PUSH_ENABLED) return SWITCHED_OFF;
  const expo = new Expo({ accessToken: EXPO_ACCESS_TOKEN });
  return {
    async send(pushes) {
      const chunks = expo.chunkPushNotifications(pushes.map(toExpoMessage));
      const tickets = await Promise.all(chunks.map((chunk) => expo.sendPushNotificationsAsync(chunk))).catch(
        withoutTokens,
      );
      return tickets.flat().map((ticket) => (ticket.status === "ok" ? { receiptId: ticket.id } : toReceipt(ticket)));
    },
    async readReceipts(receiptIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(receiptIds);
      const replies = await Promise.all(chunks.map((chunk) => expo.getPushNotificationReceiptsAsync(chunk))).catch(
        withoutTokens,
      );
      return Object.fromEntries(replies.flatMap(Object.entries).map(([id, answer]) => [id, toReceipt(answer)]));
    },
  };
}
