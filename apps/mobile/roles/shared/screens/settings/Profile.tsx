import { signupSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { FormScreen } from "../../../../components/navigation/FormScreen";
import { Card } from "../../../../components/ui/Card";
import { Field, TextField } from "../../../../components/ui/Field";
import { Text } from "../../../../components/ui/Text";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useMe } from "../../../../hooks/useMe";
import { useBack } from "../../../../hooks/useNav";
import { useRow } from "../../../../hooks/useRows";
import { useAppDispatch } from "../../../../hooks/useStore";
import { enqueue } from "../../../../store/queue";

const profileSchema = signupSchema.pick({ displayName: true });

export function Profile(): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const { id } = useMe();
  const member = useRow("members", id);
  const form = useAppForm(profileSchema, { displayName: member?.displayName }, (body) => {
    dispatch(enqueue("updateMember", { params: { id }, body }));
    goBack();
  });
  return (
    <FormScreen form={form} title="Edit profile" action="Save profile">
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          kind="name"
          hint="How you appear in this academy."
          onSubmitEditing={form.submit}
        />
        <Field label="E-mail" hint="You sign in with it. Only you and the academy's admins see it.">
          <Text variant="lead">{member?.email}</Text>
        </Field>
      </Card>
    </FormScreen>
  );
}
