import type { CallName } from "@rollaway/contracts";
import type { QueueItem } from "../queueItem";
import type { TablesDraft } from "../tables";

interface Origin extends Pick<QueueItem, "memberId" | "madeAt" | "place"> {
  /** The id of the row that the call creates. */
  id: string;
}

/** What the server will make of a queued call, so that screens can show it at once. */
export type Effects = {
  [Name in CallName]?: (draft: TablesDraft, input: QueueItem<Name>["input"], origin: Origin) => void;
};
