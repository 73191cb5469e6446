import { type CallInput, newMemberSchema, ROLE_LABELS, type Role, STANCE_LABELS } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import Toast from "react-native-toast-message";
import { z } from "zod";
import { CHILDREN_FIELD } from "../../../components/members/ChildrenCard";
import { GroupsField } from "../../../components/members/GroupsField";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { Card } from "../../../components/ui/Card";
import { optionsFrom } from "../../../components/ui/Chip";
import { ChoiceField, NumberField, TextField } from "../../../components/ui/Field";
import { PickedField } from "../../../components/ui/PickedField";
import { useAppForm } from "../../../hooks/useAppForm";
import { useNames } from "../../../hooks/useNames";
import { useBack } from "../../../hooks/useNav";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { writeNow } from "../../../store/calls";

type Entered = CallInput<"createMember">["body"];

const formSchema = z
  .custom<Entered>()
  .transform(
    (entered): Entered => ({
      ...entered,
      email: entered.email?.trim() || null,
      athleteIds: entered.role === "parent" ? entered.athleteIds : [],
      // The athlete fields are hidden for other roles, so a validation error in one would be invisible.
      birthYear: entered.role === "athlete" ? entered.birthYear : null,
      groups: entered.role === "athlete" ? entered.groups : [],
    }),
  )
  .pipe(newMemberSchema);

const ROLE_HINTS: Record<Role, string> = {
  admin: "Coaches, and manages the curriculum, members and settings.",
  coach: "Plans sessions, logs attempts, films and gives feedback.",
  parent: "Follows their own children and messages coaches.",
  athlete: "Takes part in sessions. With a login, sees their own progress.",
};

export function AddMember({ route }: ScreenProps<"AddMember">): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const names = useNames();
  const [idempotencyKey] = useState(useServices().newId);
  const { role: firstRole = "athlete", athleteId } = route.params ?? {};
  const blank: Entered = {
    role: firstRole,
    displayName: "",
    email: "",
    athleteIds: athleteId ? [athleteId] : [],
    birthYear: null,
    stance: "n/a",
    groups: [],
  };
  const form = useAppForm(formSchema, blank, async (body) => {
    await dispatch(writeNow("createMember", { body }, { idempotencyKey }));
    Toast.show({ type: "success", text1: body.email ? "Invite sent" : "Athlete added" });
    goBack();
  });
  const { control } = form;
  const role = form.watch("role");
  const isAthlete = role === "athlete";
  return (
    <FormScreen form={form} title="Add member" action={isAthlete ? "Add athlete" : "Send invite"}>
      <Card>
        <ChoiceField
          control={control}
          name="role"
          label="Role"
          options={optionsFrom(ROLE_LABELS).reverse()}
          hint={ROLE_HINTS[role]}
        />
        <TextField control={control} name="displayName" label="Name" kind="name" />
        <TextField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          autoComplete="off"
          hint={isAthlete ? "Optional. Leave it empty for a child with no login." : undefined}
        />
        {role === "parent" && <PickedField control={control} nameOf={names.member} {...CHILDREN_FIELD} />}
      </Card>
      {isAthlete && (
        <Card>
          <NumberField control={control} name="birthYear" label="Birth year" />
          <ChoiceField control={control} name="stance" label="Stance" options={optionsFrom(STANCE_LABELS)} />
          <GroupsField control={control} name="groups" label="Groups" />
        </Card>
      )}
    </FormScreen>
  );
}
