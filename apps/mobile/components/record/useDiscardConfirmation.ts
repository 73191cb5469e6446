import { usePreventRemove } from "@react-navigation/native";
import { useNav } from "../../hooks/useNav";
import { useConfirm } from "../ui/Confirm";

export const DISCARD_CONFIRMATION = {
  title: "Discard this clip?",
  detail: "It hasn't been saved.",
  action: "Discard",
  cancel: "Keep it",
};

/** Requires confirmation to leave the screen while `hasUnsavedClip` is true. */
export function useDiscardConfirmation(hasUnsavedClip: boolean): void {
  const navigation = useNav();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedClip, async ({ data }) => {
    if (await confirm(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });
}
