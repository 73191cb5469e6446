import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { Button } from "../ui/Button";

export function PrivacyLink(): ReactElement {
  const navigation = useNav();
  return (
    <Button
      variant="ghost"
      size="small"
      icon="shield-checkmark-outline"
      label="What we store, and who sees it"
      onPress={() => navigation.navigate("Privacy")}
    />
  );
}
