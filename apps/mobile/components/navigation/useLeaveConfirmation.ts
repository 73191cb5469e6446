import { usePreventRemove } from "@react-navigation/native";
import type { RefObject } from "react";
import { useNav } from "../../hooks/useNav";
import { type Question, useConfirm } from "../ui/Confirm";

/**
 * While `isEnabled`, asks `question` before any navigation removes the screen, including Android's back button.
 * `isSkipped` is read at navigation time, so it takes effect without a render.
 */
export function useLeaveConfirmation(isEnabled: boolean, question: Question, isSkipped?: RefObject<boolean>): void {
  const navigation = useNav();
  const confirm = useConfirm();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (isSkipped?.current || (await confirm(question))) navigation.dispatch(data.action);
  });
}
