import { type ReactElement, useState } from "react";
import { useServices } from "../../hooks/useServices";
import type { CameraAccess } from "../../services/media/mediaServices";
import { Screen } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { EmptyState } from "../ui/States";

const EXPLANATIONS = {
  cameraDenied: {
    icon: "videocam-off-outline",
    title: "Camera access is off",
    detail: "Rollaway needs the camera to film tricks. Allow it in settings, or choose a clip from your library.",
  },
  microphoneDenied: {
    icon: "mic-off-outline",
    title: "Microphone access is off",
    detail:
      "Rollaway needs the microphone for a clip's sound. Allow it in settings, or choose a clip from your library.",
  },
  unavailable: {
    icon: "videocam-off-outline",
    title: "The camera won't open",
    detail: "This device has none, or another app is using it. You can still choose a clip from your library.",
  },
} as const;

interface NoCameraProps {
  access: Exclude<CameraAccess, "granted">;
  busy: boolean;
  onRetry(): void;
  onPick(): void;
}

export function NoCamera({ access, busy, onRetry, onPick }: NoCameraProps): ReactElement {
  const [isHelpOpen, setHelpOpen] = useState(false);
  const { camera } = useServices();
  const openSettings = (): unknown => (camera.openSettings ? camera.openSettings() : setHelpOpen(true));
  const closeHelp = (): void => {
    setHelpOpen(false);
    onRetry();
  };
  return (
    <Screen
      title="Record"
      footer={
        <Button
          size="main"
          variant="soft"
          icon="images-outline"
          label="Choose from library"
          busy={busy}
          onPress={onPick}
        />
      }
    >
      <EmptyState {...EXPLANATIONS[access]} tone="warning">
        {access !== "unavailable" && (
          <Button role="link" icon="settings-outline" label="Open settings" onPress={openSettings} />
        )}
        <Button variant="ghost" label="Try again" onPress={onRetry} />
      </EmptyState>
      {isHelpOpen && (
        <Sheet title="In your browser's settings" onClose={closeHelp}>
          <Row
            bare
            icon="options-outline"
            title="Open this site's settings"
            detail="Tap the icon beside the address."
          />
          <Row bare icon="videocam-outline" title="Allow Camera and Microphone" detail="Then come back to this page." />
          <Button label="Done" onPress={closeHelp} />
        </Sheet>
      )}
    </Screen>
  );
}
