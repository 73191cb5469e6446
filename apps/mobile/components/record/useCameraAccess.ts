import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../../hooks/useServices";
import type { CameraAccess } from "../../services/media/mediaServices";

interface CameraAccessState {
  /** Undefined until the permission prompt is answered. */
  access?: CameraAccess;
  requestAccess(): void;
  markUnavailable(): void;
}

export function useCameraAccess(): CameraAccessState {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>();
  const requestAccess = useCallback(() => void camera.access(true).then(setAccess), [camera]);
  useEffect(requestAccess, [requestAccess]);

  const isDenied = access !== undefined && access !== "granted";
  useEffect(() => {
    if (!isDenied) return;
    // Rechecks on return from the settings. Android's prompt also emits "active", so prompting here would loop.
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void camera.access(false).then(setAccess);
    });
    return () => listener.remove();
  }, [camera, isDenied]);

  return { access, requestAccess, markUnavailable: () => setAccess("unavailable") };
}
