import type { Video } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useMe } from "../../hooks/useMe";
import { useAppDispatch } from "../../hooks/useStore";
import { dotted } from "../../lib/text";
import { deleteClip } from "../../store/video/clips";
import { ReportSheet } from "../moderation/ReportSheet";
import { useConfirm } from "../ui/Confirm";
import { Menu } from "../ui/Menu";
import { RetagSheet } from "./RetagSheet";
import { useClipWords } from "./useClipWords";

const DELETE_CONFIRMATION = {
  title: "Delete this clip?",
  detail: "The clip and its feedback go for good, for coaches and families alike.",
  action: "Delete clip",
};
const CANCEL_CONFIRMATION = {
  title: "Cancel this upload?",
  detail: "The clip is deleted, along with any feedback on it.",
  action: "Cancel upload",
  cancel: "Keep uploading",
};

export function ClipMenu({ video, onDeleted }: { video: Video; onDeleted?(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { run } = useAction();
  const me = useMe();
  const { title, athletes } = useClipWords(video);
  const [openSheet, setOpenSheet] = useState<"retag" | "report">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const confirmation =
    video.status === "ready" || video.status === "failed" ? DELETE_CONFIRMATION : CANCEL_CONFIRMATION;

  const confirmAndDelete = async (): Promise<void> => {
    if (!(await confirm(confirmation))) return;
    onDeleted?.();
    await run(() => dispatch(deleteClip(video.id)), "Clip deleted");
  };

  return (
    <>
      <Menu
        title={dotted(title, athletes)}
        items={[
          me.isStaff && { title: "Retag", icon: "pricetags-outline", onPress: () => setOpenSheet("retag") },
          video.status === "ready" &&
            video.uploaderId !== me.id && {
              title: "Report",
              icon: "flag-outline",
              onPress: () => setOpenSheet("report"),
            },
          me.isStaff && {
            title: confirmation.action,
            icon: "trash-outline",
            tone: "danger",
            onPress: confirmAndDelete,
          },
        ]}
      />
      {openSheet === "retag" && <RetagSheet video={video} onClose={closeSheet} />}
      {openSheet === "report" && <ReportSheet target={{ videoId: video.id }} onClose={closeSheet} />}
    </>
  );
}
