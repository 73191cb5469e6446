import type { ReactElement } from "react";
import { EmptyState } from "../ui/States";
import { Screen } from "./Screen";

/** For an address that names something the member doesn't have. */
export function MissingScreen({ noun }: { noun: string }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="help-circle-outline"
        tone="muted"
        title={`We couldn't find that ${noun}`}
        detail="It may have been removed, or it isn't shared with you."
      />
    </Screen>
  );
}
