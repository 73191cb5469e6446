import { fieldError, nameKey } from "@rollaway/contracts";
import type { ReactElement } from "react";
import type { z } from "zod";
import { useAppForm } from "../../hooks/useAppForm";
import { TextField } from "../ui/Field";
import { Sheet } from "../ui/Sheet";
import { Submit } from "../ui/Submit";

export interface Naming {
  title: string;
  schema: z.ZodType<{ name: string }, { name: string }>;
  name: string;
  /** The others at the same place, whose names are taken. */
  siblings: readonly { name: string }[];
  save(body: { name: string }): unknown;
}

export function NameSheet({
  title,
  schema,
  name,
  siblings,
  save,
  onClose,
}: Naming & { onClose(): void }): ReactElement {
  const form = useAppForm(schema, { name }, (body) => {
    if (siblings.some((sibling) => nameKey(sibling.name) === nameKey(body.name)))
      throw fieldError("conflict", "name", "That name is already taken here.");
    save(body);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" kind="name" onSubmitEditing={form.submit} />
      <Submit form={form} label="Save" />
    </Sheet>
  );
}
