import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/States";

export function FirstSkillPrompt(): ReactElement {
  const navigation = useNav();
  return (
    <EmptyState
      icon="layers-outline"
      title="Add your first skill"
      detail="Skills are what coaches plan, log and film. Start with one trick that you teach."
      action={{ label: "Add a skill", onPress: () => navigation.navigate("SkillForm") }}
    >
      <Button variant="soft" label="Use a starter curriculum" onPress={() => navigation.navigate("StarterCurricula")} />
      <Button
        variant="ghost"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate("Import", { kind: "curriculum" })}
      />
    </EmptyState>
  );
}
