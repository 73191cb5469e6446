import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { STORAGE_ALERT } from "../../store/syncStatusSlice";
import { Banner } from "../ui/States";

/** The two sync problems that only the user can put right. */
export function SyncBanner(): ReactElement {
  const navigation = useNav();
  const isExpired = useAppSelector((state) => state.account.expired);
  const isStorageFull = useAppSelector((state) => state.syncStatus.unstoredIds.length > 0);
  return (
    <>
      {isStorageFull && <Banner icon="alert-circle" tone="danger" {...STORAGE_ALERT} />}
      {isExpired && (
        <Banner
          icon="key-outline"
          tone="warning"
          title="Sign in again to sync"
          detail="You can carry on. Your work is kept on this device."
          action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
        />
      )}
    </>
  );
}
