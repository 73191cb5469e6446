import type { ReactElement } from "react";
import { useRow } from "../../hooks/useRows";
import { useAppSelector } from "../../hooks/useStore";
import { queuedVideo } from "../../lib/clips";
import { selectOwnUploads } from "../../store/video/selectors";
import type { Upload } from "../../store/video/uploadsSlice";
import { Section } from "../ui/Card";
import { ManagedClipRow } from "./ManagedClipRow";

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  return <ManagedClipRow video={useRow("videos", upload.id) ?? queuedVideo(upload.clip, upload)} />;
}

/** The clips that this device still has to get onto the server. */
export function UploadQueue(): ReactElement | null {
  const uploads = useAppSelector(selectOwnUploads);
  if (uploads.length === 0) return null;
  return (
    <Section title="Uploads">
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </Section>
  );
}
