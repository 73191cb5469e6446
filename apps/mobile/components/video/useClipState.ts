import type { Video } from "@rollaway/contracts";
import { useAppSelector } from "../../hooks/useStore";
import { selectCanUpload, selectRefusedCreation } from "../../store/video/selectors";
import type { PillLook } from "../ui/Pill";

const LOOKS = {
  queued: { label: "Queued", tone: "warning", icon: "time-outline" },
  uploading: { label: "Uploading", tone: "info", icon: "cloud-upload-outline" },
  converting: { label: "Processing", tone: "info", icon: "cog-outline" },
  ready: { label: "Ready", tone: "accent", icon: "checkmark-circle" },
  failed: { label: "Failed", tone: "danger", icon: "alert-circle" },
} satisfies Record<string, PillLook>;

interface ClipState {
  /** Missing for a clip that was ready all along. */
  look?: PillLook;
  note?: string;
  percentSent?: number;
  canRetry?: boolean;
}

/** Where a clip's upload stands: by this device if it is sending the clip, else by the server. */
export function useClipState({ id, status, failure }: Video): ClipState {
  const upload = useAppSelector((state) => state.uploads[id]);
  const refusal = useAppSelector((state) => selectRefusedCreation(state, id)?.refusal.message);
  const isWaiting = useAppSelector((state) => upload !== undefined && !selectCanUpload(state));
  if (!upload) return status === "ready" ? {} : { look: LOOKS[status], note: failure ?? undefined };
  if (status === "ready" || upload.stage === "ready") return { look: LOOKS.ready };
  if (refusal || upload.failure) return { look: LOOKS.failed, note: refusal ?? upload.failure, canRetry: true };
  if (isWaiting) return { look: LOOKS.queued, note: "Saved. Uploads when you're back online." };
  if (upload.stage !== "uploading") return { look: LOOKS[upload.stage] };
  const percentSent = Math.floor((100 * upload.sentBytes) / upload.clip.sizeBytes);
  return { look: { ...LOOKS.uploading, label: `Uploading ${percentSent}%` }, percentSent };
}
