import type { ReactElement } from "react";
import { Pill } from "../ui/Pill";

export function DoNotFilmPill(): ReactElement {
  return <Pill label="Do not film" tone="danger" icon="videocam-off" />;
}
