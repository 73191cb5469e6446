import type { Session } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { Button } from "../ui/Button";

/** The next thing to do with a session that still takes changes. */
export function LogButton({ session: { id: sessionId, state } }: { session: Session }): ReactElement {
  const navigation = useNav();
  if (state === "completed")
    return (
      <Button size="main" label="Notes and mastery" onPress={() => navigation.navigate("Finish", { sessionId })} />
    );
  return (
    <Button
      size="main"
      icon="play"
      label={state === "planned" ? "Start logging" : "Continue logging"}
      onPress={() => navigation.navigate("Logger", { sessionId })}
    />
  );
}
