import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError } from "@rollaway/contracts";
import { type RefObject, useRef, useState } from "react";
import { type DefaultValues, type FieldValues, get, type Path, type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";

export interface FormStatus {
  submit(): void;
  busy: boolean;
  dirty: boolean;
  hasFieldErrors: boolean;
  /** An error that belongs to no field. */
  failure: unknown;
  /** True from the moment a save starts, before any redraw, so that the save itself may leave the screen. */
  saving: RefObject<boolean>;
}

export type AppForm<Input extends FieldValues, Output> = FormStatus &
  Pick<UseFormReturn<Input, unknown, Output>, "control" | "watch" | "setValue" | "getValues" | "reset" | "setFocus">;

/** A form checked by the server's own schema. An `ApiError` thrown by `save` shows beneath the field that it names. */
export function useAppForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => unknown,
): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>();
  const saving = useRef(false);

  function showError(error: unknown): void {
    const issues = (error instanceof ApiError && error.issues) || [];
    const onFields = issues.filter(({ path }) => get(form.getValues(), path) !== undefined);
    for (const { path, message } of onFields) form.setError(path as Path<Input>, { message }, { shouldFocus: true });
    if (onFields.length === 0) setFailure(error);
  }

  const submit = form.handleSubmit(async (values) => {
    if (saving.current) return;
    saving.current = true;
    setFailure(undefined);
    try {
      await save(values);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      showError(error);
    }
    saving.current = false;
  });

  const { isSubmitting, isSubmitted, isDirty, errors } = form.formState;
  const setValue: typeof form.setValue = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  return {
    ...form,
    setValue,
    submit: () => void submit(),
    busy: isSubmitting,
    dirty: isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    failure,
    saving,
  };
}
