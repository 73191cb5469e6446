import type { ReactElement } from "react";
import { WelcomeScreen } from "../../../../components/navigation/WelcomeScreen";
import { SyncBanner } from "../../../../components/sync/SyncBanner";
import { Button } from "../../../../components/ui/Button";
import { ErrorState, Skeleton } from "../../../../components/ui/States";
import { useNav } from "../../../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../../../hooks/useStore";
import { Unreachable } from "../../../../services/sync/syncService";
import { syncNow } from "../../../../store/calls";
import { selectMembership } from "../../../../store/selectors";

export function FirstSync(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const academyName = useAppSelector((state) => selectMembership(state)?.academyName ?? "");
  const isStuck = useAppSelector(
    ({ syncStatus }) => syncStatus.connection === "offline" || syncStatus.connection === "failing",
  );
  return (
    <WelcomeScreen title="Dropping in" lead={`Getting ${academyName} ready to work offline.`}>
      <SyncBanner />
      {isStuck ? (
        <>
          <ErrorState error={new Unreachable()} retry={() => dispatch(syncNow())} />
          <Button variant="ghost" label="Settings" onPress={() => navigation.navigate("Settings")} />
        </>
      ) : (
        <Skeleton shapes={["tiles", "row", "row"]} />
      )}
    </WelcomeScreen>
  );
}
