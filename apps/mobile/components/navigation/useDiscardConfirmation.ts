import { usePreventRemove } from "@react-navigation/native";
import type { FormStatus } from "../../hooks/useAppForm";
import { useNav } from "../../hooks/useNav";
import { useConfirm } from "../ui/Confirm";

const DISCARD_QUESTION = {
  title: "Discard your changes?",
  detail: "What you entered here hasn't been saved.",
  action: "Discard",
  cancel: "Keep editing",
};

/** Asks for confirmation before the screen is removed while `form` is dirty. */
export function useDiscardConfirmation(form: FormStatus): void {
  const navigation = useNav();
  const confirm = useConfirm();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.saving.current || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });
}
