import type { ReactElement, ReactNode } from "react";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useRows } from "../../hooks/useRows";
import { getFirstName } from "../../lib/text";
import type { HeroProps } from "../navigation/Hero";
import { Screen } from "../navigation/Screen";

/** What every role's Home begins with. */
export function HomeScreen({
  pills,
  wide,
  children,
}: Pick<HeroProps, "pills"> & { wide?: boolean; children: ReactNode }): ReactElement {
  const [academy] = useRows("academies");
  const firstName = getFirstName(useNames().member(useMe().id));
  return (
    <Screen title={`Hi, ${firstName}`} hero={{ lead: academy?.name ?? "", pills }} wide={wide}>
      {children}
    </Screen>
  );
}
