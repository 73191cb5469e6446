import { changePasswordSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import Toast from "react-native-toast-message";
import { FormScreen } from "../../../../components/navigation/FormScreen";
import { Card } from "../../../../components/ui/Card";
import { TextField } from "../../../../components/ui/Field";
import { Banner } from "../../../../components/ui/States";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useBack } from "../../../../hooks/useNav";
import { useAppDispatch } from "../../../../hooks/useStore";
import { getNextKeyProps } from "../../../../lib/returnKey";
import { call } from "../../../../store/calls";

export function ChangePassword(): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const form = useAppForm(changePasswordSchema, { currentPassword: "", password: "" }, async (body) => {
    await dispatch(call("changePassword", { body }));
    Toast.show({ type: "success", text1: "Password changed" });
    goBack();
  });
  return (
    <FormScreen form={form} title="Change password" action="Save password">
      <Card>
        <TextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          kind="password"
          {...getNextKeyProps(() => form.setFocus("password"))}
        />
        <TextField
          control={form.control}
          name="password"
          label="New password"
          kind="newPassword"
          hint="At least 8 characters."
          onSubmitEditing={form.submit}
        />
      </Card>
      <Banner
        icon="phone-portrait-outline"
        title="Your other devices will be signed out"
        detail="This one stays signed in."
      />
    </FormScreen>
  );
}
