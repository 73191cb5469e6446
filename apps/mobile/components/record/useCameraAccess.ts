import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../../hooks/useServices";
import type { CameraAccess } from "../../services/media/mediaServices";

interface CameraAccessState {
  /** Missing until the user has answered. */
  access?: CameraAccess;
  askAgain(): void;
  markUnavailable(): void;
}

export function useCameraAccess(): CameraAccessState {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>();
  const askAgain = useCallback(() => void camera.access(true).then(setAccess), [camera]);
  useEffect(askAgain, [askAgain]);

  const isRefused = access !== undefined && access !== "granted";
  useEffect(() => {
    if (!isRefused) return;
    // The user may be coming back from the settings. Android's own question also ends this way, so it isn't put again.
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void camera.access(false).then(setAccess);
    });
    return () => listener.remove();
  }, [camera, isRefused]);

  return { access, askAgain, markUnavailable: () => setAccess("unavailable") };
}
