import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import type { FormStatus } from "../../hooks/useAppForm";
import { useNav } from "../../hooks/useNav";
import { useConfirm } from "../ui/Confirm";
import { Banner } from "../ui/States";
import { Submit } from "../ui/Submit";
import { Screen, type ScreenFrameProps } from "./Screen";

interface FormScreenProps extends Omit<ScreenFrameProps, "footer" | "hero"> {
  form: FormStatus;
  /** The words on the save button. */
  action: string;
  children: ReactNode;
}

/** A screen with a save button, which asks before it lets typed work go. */
export function FormScreen({ form, action, ...screen }: FormScreenProps): ReactElement {
  const navigation = useNav();
  const confirm = useConfirm();
  usePreventRemove(form.dirty, async ({ data }) => {
    const question = {
      title: "Discard your changes?",
      detail: "What you entered here hasn't been saved.",
      action: "Discard",
      cancel: "Keep editing",
    };
    if (form.saving.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  const footer = (
    <>
      {form.hasFieldErrors && (
        <Banner icon="alert-circle-outline" tone="danger" title="Check the fields marked in red." />
      )}
      <Submit form={form} label={action} />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
