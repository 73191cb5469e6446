import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Row";
import { useNav } from "../../../hooks/useNav";
import { useAppDispatch } from "../../../hooks/useStore";
import { signOut } from "../../../store/account";

export function Settings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  return (
    <Screen title="Settings">
      <Row icon="sync" title="Sync status" onPress={() => navigation.navigate("SyncStatus")} />
      <Button variant="danger" label="Sign out" onPress={() => dispatch(signOut())} />
    </Screen>
  );
}
