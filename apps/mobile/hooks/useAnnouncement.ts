import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through VoiceOver or TalkBack when it changes. Only browsers announce `role="alert"` by themselves. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
