import { useEffect, useRef } from "react";
import Toast from "react-native-toast-message";
import { useAppSelector } from "../../hooks/useStore";

export function SyncToasts(): null {
  const alert = useAppSelector((state) => state.syncStatus.alert);
  const connection = useAppSelector((state) => state.syncStatus.connection);
  const isSettled = useAppSelector(({ replica }) => replica.queue.length === 0);
  const wasWaiting = useRef(false);

  useEffect(() => {
    if (!alert) return;
    wasWaiting.current = false;
    Toast.show({ type: "error", text1: alert.title, text2: alert.detail, visibilityTime: 6000 });
  }, [alert]);

  useEffect(() => {
    if (connection === "offline" && !isSettled && !wasWaiting.current) {
      wasWaiting.current = true;
      Toast.show({
        type: "info",
        text1: "You're offline",
        text2: "Your changes will sync when you reconnect.",
        visibilityTime: 2500,
      });
    } else if (connection === "online" && isSettled && wasWaiting.current) {
      wasWaiting.current = false;
      Toast.show({ type: "success", text1: "Back online", text2: "Everything is synced.", visibilityTime: 2500 });
    }
  }, [connection, isSettled]);

  return null;
}
