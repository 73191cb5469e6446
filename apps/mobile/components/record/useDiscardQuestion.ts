import { usePreventRemove } from "@react-navigation/native";
import { useNav } from "../../hooks/useNav";
import { useConfirm } from "../ui/Confirm";

const QUESTION = { title: "Discard this clip?", detail: "It hasn't been saved.", action: "Discard", cancel: "Keep it" };

/** Asks before the screen is left with a clip that isn't saved. */
export function useDiscardQuestion(hasUnsavedClip: boolean): void {
  const navigation = useNav();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedClip, async ({ data }) => {
    if (await confirm(QUESTION)) navigation.dispatch(data.action);
  });
}
