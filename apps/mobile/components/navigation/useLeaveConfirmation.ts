import { usePreventRemove } from "@react-navigation/native";
import { useNav } from "../../hooks/useNav";
import { type Question, useConfirm } from "../ui/Confirm";

/** While `isEnabled`, asks `question` before any navigation removes the screen, including Android's back button. */
export function useLeaveConfirmation(isEnabled: boolean, question: Question): void {
  const navigation = useNav();
  const confirm = useConfirm();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
