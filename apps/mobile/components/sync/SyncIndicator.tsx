import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import type { RootState } from "../../store";
import { Icon } from "../ui/Icon";
import type { PillLook } from "../ui/Pill";
import { Press } from "../ui/Press";

const LOOKS = {
  attention: { label: "Needs attention", icon: "alert-circle", tone: "danger" },
  offline: { label: "Offline", icon: "cloud-offline-outline", tone: "warning" },
  failing: { label: "Trying again", icon: "refresh", tone: "warning" },
  sending: { label: "Syncing", icon: "cloud-upload-outline", tone: "muted" },
  synced: { label: "All synced", icon: "cloud-done-outline", tone: "accent" },
} satisfies Record<string, PillLook>;

export function selectSyncLook({ account, replica, syncStatus }: RootState): Required<PillLook> {
  if (account.expired || replica.notSaved.length > 0 || syncStatus.unstoredIds.length > 0) return LOOKS.attention;
  if (syncStatus.connection === "offline" || syncStatus.connection === "failing") return LOOKS[syncStatus.connection];
  return replica.queue.length > 0 || syncStatus.connection === "unknown" ? LOOKS.sending : LOOKS.synced;
}

/** Opens the sync status. When `quiet`, it shows only while something is amiss. */
export function SyncIndicator({ quiet }: { quiet?: boolean }): ReactElement | null {
  const navigation = useNav();
  const look = useAppSelector(selectSyncLook);
  if (quiet && (look === LOOKS.synced || look === LOOKS.sending)) return null;
  return (
    <Press
      aria-label={`Sync status: ${look.label}`}
      onPress={() => navigation.navigate("SyncStatus")}
      className="size-11 items-center justify-center rounded-full bg-card"
    >
      <Icon name={look.icon} tone={look.tone} size={22} />
    </Press>
  );
}
