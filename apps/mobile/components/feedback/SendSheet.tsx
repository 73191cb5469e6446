import type { Video } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { useNames } from "../../hooks/useNames";
import { toggled, unique } from "../../lib/lists";
import { counted } from "../../lib/text";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { CheckRow } from "../ui/Choice";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

interface SendSheetProps {
  video: Video;
  /** How many other clips await feedback. */
  remaining: number;
  onSend(athleteIds: string[], opensNext: boolean): void;
  onClose(): void;
}

export function SendSheet({ video, remaining, onSend, onClose }: SendSheetProps): ReactElement {
  const names = useNames();
  const taggedIds = unique(video.tags.map((tag) => tag.athleteId));
  // What is said of one child shouldn't reach another's family by default.
  const [chosenIds, setChosenIds] = useState(taggedIds.length === 1 ? taggedIds : []);
  const disabled = chosenIds.length === 0;
  return (
    <Sheet title="Who is it for?" onClose={onClose}>
      <Text tone="secondary">
        {taggedIds.length > 0
          ? "Each athlete you choose gets it, and so do their parents."
          : "Nobody is tagged in this clip. Tag an athlete from the clip's options, then send it."}
      </Text>
      {taggedIds.map((id) => (
        <CheckRow
          key={id}
          leading={<Avatar name={names.member(id)} />}
          title={names.member(id)}
          checked={chosenIds.includes(id)}
          onChange={() => setChosenIds(toggled(chosenIds, id))}
        />
      ))}
      <Button label="Send feedback" disabled={disabled} onPress={() => onSend(chosenIds, false)} />
      {remaining > 0 && (
        <>
          <Button label="Send and next" variant="soft" disabled={disabled} onPress={() => onSend(chosenIds, true)} />
          <Text variant="caption" tone="secondary" className="text-center">
            {counted(remaining, "more clip")} awaiting feedback
          </Text>
        </>
      )}
    </Sheet>
  );
}
