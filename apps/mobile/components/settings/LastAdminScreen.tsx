import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { Screen } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/States";

export function LastAdminScreen(): ReactElement {
  const navigation = useNav();
  return (
    <Screen title="Delete account">
      <EmptyState
        icon="people-outline"
        tone="warning"
        title="You're the only admin"
        detail="Before you delete your account, make a coach an admin, or delete the academy."
        action={{ label: "Choose a new admin", onPress: () => navigation.navigate("Members") }}
      >
        <Button variant="danger" label="Delete the academy" onPress={() => navigation.navigate("DeleteAcademy")} />
      </EmptyState>
    </Screen>
  );
}
