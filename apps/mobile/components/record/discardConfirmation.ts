import type { Question } from "../ui/Confirm";

export const DISCARD_CONFIRMATION: Question = {
  title: "Discard this clip?",
  detail: "It hasn't been saved.",
  action: "Discard",
  cancel: "Keep it",
};
