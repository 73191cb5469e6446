import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { EmptyState } from "../components/ui/States";
import { useAppDispatch } from "../hooks/useStore";
import { retire } from "../store/account";

/** Browser tabs share one queue and one sign-in, so only the newest runs: it takes a lock from the one before. */
export function SingleTab({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [holder, setHolder] = useState<"this" | "another">();
  useEffect(() => {
    if (!isSecureContext) return;
    navigator.locks
      .request("rollaway", { steal: true }, () => new Promise(() => setHolder("this")))
      .catch(() => {
        setHolder("another");
        void dispatch(retire());
      });
  }, [dispatch]);

  if (holder === "this") return children;
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-5">
      {!isSecureContext && (
        <EmptyState
          icon="lock-open-outline"
          tone="warning"
          title="This address isn't secure"
          detail="Open Rollaway at an address that starts with https."
        />
      )}
      {holder && (
        <EmptyState
          icon="browsers-outline"
          title="Rollaway is open in another tab"
          detail="Everything you did here is saved, and carries on there."
          action={{ label: "Use it here", onPress: () => location.reload() }}
        />
      )}
    </View>
  );
}
