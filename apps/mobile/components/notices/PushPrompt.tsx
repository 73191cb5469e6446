import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { PushPermission } from "../../services/chat/chatServices";
import { askForPush } from "../../store/chat/pushTask";
import { Banner } from "../ui/States";

interface PushPromptProps {
  title: string;
  detail?: string;
  when?: PushPermission;
}

/** The system asks its question only after a tap here, where the user can see what alerts are for. */
export function PushPrompt({ when = "unasked", ...words }: PushPromptProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  if (useAppSelector((state) => state.chat.pushPermission) !== when) return null;
  const label = when === "denied" ? "Open settings" : "Turn on";
  return (
    <Banner icon="notifications" {...words} action={{ label, onPress: () => run(() => dispatch(askForPush())) }} />
  );
}
