import type { ReactElement, ReactNode } from "react";
import type { FormStatus } from "../../hooks/useAppForm";
import { Banner } from "../ui/States";
import { Submit } from "../ui/Submit";
import { Screen, type ScreenFrameProps } from "./Screen";
import { useUnsavedFormConfirmation } from "./useUnsavedFormConfirmation";

interface FormScreenProps extends Omit<ScreenFrameProps, "footer" | "hero"> {
  form: FormStatus;
  /** The words on the save button. */
  action: string;
  children: ReactNode;
}

/** A screen with a save button, which asks before it lets typed work go. */
export function FormScreen({ form, action, ...screen }: FormScreenProps): ReactElement {
  useUnsavedFormConfirmation(form);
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
