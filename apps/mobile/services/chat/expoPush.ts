import { PUSH_CHANNEL, type PushedNotice, pushedNoticeSchema } from "@rollaway/contracts";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushPermission, PushService } from "./chatServices";

// Android shows neither the permission dialog nor an alert until the app has a notification channel.
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: "Messages and academy news",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  // Android reports `granted: true` with a denied `status` when notifications are disabled in the system settings.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

function parseNotice(notification: Notifications.Notification): PushedNotice | undefined {
  return pushedNoticeSchema.safeParse(notification.request.content.data).data;
}

export function createExpoPush(projectId: string): PushService {
  let activeMemberId: string | undefined;

  Notifications.setNotificationHandler({
    // The socket delivers the active member's messages, and a banner would cover the conversation.
    async handleNotification(notification) {
      const notice = parseNotice(notification);
      const isShown = notice?.kind !== "message" || notice.memberId !== activeMemberId;
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });

  return {
    getPermission,
    async requestPermission() {
      await ensureChannel();
      if ((await getPermission()) === "denied") await openSettings();
      else await Notifications.requestPermissionsAsync();
    },
    async getToken() {
      await ensureChannel();
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    },
    setActiveMember(memberId) {
      activeMemberId = memberId;
    },
    watchTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive this response again.
        Notifications.clearLastNotificationResponse();
        const notice = parseNotice(notification);
        if (notice) listener(notice);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    async unregisterDevice() {
      // With automatic registration enabled, the library would request a new token at the next launch.
      await Notifications.setAutoServerRegistrationEnabledAsync(false);
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
