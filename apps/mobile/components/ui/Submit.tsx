import type { ReactElement } from "react";
import type { FormStatus } from "../../hooks/useAppForm";
import { Button } from "./Button";
import { ErrorBanner } from "./States";

/** The end of a form that stands in a card or a sheet. */
export function Submit({ form, label }: { form: FormStatus; label: string }): ReactElement {
  return (
    <>
      <ErrorBanner error={form.failure} retry={form.submit} />
      <Button size="main" label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
