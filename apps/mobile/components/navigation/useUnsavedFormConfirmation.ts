import type { FormStatus } from "../../hooks/useAppForm";
import { useLeaveConfirmation } from "./useLeaveConfirmation";

const DISCARD_QUESTION = {
  title: "Discard your changes?",
  detail: "What you entered here hasn't been saved.",
  action: "Discard",
  cancel: "Keep editing",
};

/** Asks for confirmation before the screen is removed while `form` is dirty, unless its own save navigates away. */
export function useUnsavedFormConfirmation(form: FormStatus): void {
  useLeaveConfirmation(form.dirty, DISCARD_QUESTION, form.saving);
}
