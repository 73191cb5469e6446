import type { Video } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { useAppDispatch } from "../../hooks/useStore";
import { buildClipLabels, buildTagging } from "../../lib/tagging";
import { retagClip } from "../../store/video/clips";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TagFields } from "./TagFields";

export function RetagSheet({ video, onClose }: { video: Video; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const [tagging, setTagging] = useState(() => buildTagging(video));
  const saveTags = (): void => {
    void dispatch(retagClip(video.id, buildClipLabels(tagging)));
    onClose();
  };
  return (
    <Sheet title="Retag this clip" onClose={onClose}>
      <TagFields value={tagging} onChange={setTagging} />
      <Text tone="secondary">Only the families of tagged athletes can watch it.</Text>
      <Button size="main" label="Save tags" onPress={saveTags} />
    </Sheet>
  );
}
