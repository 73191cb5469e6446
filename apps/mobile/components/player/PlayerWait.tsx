import type { ReactElement } from "react";
import type { Remote } from "../../hooks/useRemote";
import { Screen } from "../navigation/Screen";
import { ErrorState, Skeleton } from "../ui/States";

/** Stands in for a player's screen until what it plays has loaded. */
export function PlayerWait({
  title,
  remote: { error, retry },
}: {
  title: string;
  remote: Remote<unknown>;
}): ReactElement {
  return (
    <Screen title={title}>
      {error === undefined ? <Skeleton shapes={["card", "row"]} /> : <ErrorState error={error} retry={retry} />}
    </Screen>
  );
}
