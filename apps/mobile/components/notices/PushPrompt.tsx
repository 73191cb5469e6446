import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { PushPermission } from "../../services/chat/chatServices";
import { requestPushPermission } from "../../store/chat/pushTask";
import { Banner } from "../ui/States";

interface PushPromptProps {
  title: string;
  detail?: string;
  /** The prompt renders only while the permission has this value. */
  permission?: PushPermission;
}

/** The system's permission dialog opens only after a tap here, where the user can see what alerts are for. */
export function PushPrompt({ title, detail, permission = "undetermined" }: PushPromptProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const isShown = useAppSelector((state) => state.chat.pushPermission === permission);
  if (!isShown) return null;
  const action = {
    label: permission === "denied" ? "Open settings" : "Turn on",
    onPress: () => run(() => dispatch(requestPushPermission())),
  };
  return <Banner icon="notifications" title={title} detail={detail} action={action} />;
}
