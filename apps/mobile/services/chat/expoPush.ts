import { PUSH_CHANNEL, pushedNoticeSchema } from "@rollaway/contracts";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushService } from "./chatServices";

// Android shows neither its question nor an alert until the app has a channel.
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: "Messages and academy news",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createExpoPush(projectId: string): PushService {
  Notifications.setNotificationHandler({
    // In the open app a message shows by itself, and a banner would cover the conversation.
    async handleNotification({ request }) {
      const shows = request.content.data?.kind !== "message";
      return { shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false };
    },
  });
  return {
    async permission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "unasked" : "denied";
    },
    async ask() {
      await ensureChannel();
      // Before version 13 Android has no question, only the setting.
      const hasQuestion = Platform.OS !== "android" || Platform.Version >= 33;
      if (hasQuestion && (await Notifications.getPermissionsAsync()).canAskAgain)
        await Notifications.requestPermissionsAsync();
      else await openSettings();
    },
    async token() {
      await ensureChannel();
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    },
    watchTaps(listener) {
      const pass = (response: Notifications.NotificationResponse | null): void => {
        const { data: notice } = pushedNoticeSchema.safeParse(response?.notification.request.content.data);
        Notifications.clearLastNotificationResponse();
        if (notice) listener(notice);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(pass);
      pass(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    async forget() {
      // Left on, the library would register the device again at the next start.
      await Notifications.setAutoServerRegistrationEnabledAsync(false);
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
