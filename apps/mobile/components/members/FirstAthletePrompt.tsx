import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/States";

export function FirstAthletePrompt(): ReactElement {
  const navigation = useNav();
  return (
    <EmptyState
      icon="people-outline"
      title="Add your first athlete"
      detail="A name is enough. Athletes don't need a login or an e-mail address."
      action={{ label: "Add an athlete", onPress: () => navigation.navigate("AddMember", { role: "athlete" }) }}
    >
      <Button
        variant="ghost"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate("Import", { kind: "roster" })}
      />
    </EmptyState>
  );
}
