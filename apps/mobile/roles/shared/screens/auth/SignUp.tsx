import { signupSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { WelcomeScreen } from "../../../../components/navigation/WelcomeScreen";
import { PrivacyLink } from "../../../../components/settings/PrivacyLink";
import { Card } from "../../../../components/ui/Card";
import { TextField } from "../../../../components/ui/Field";
import { Submit } from "../../../../components/ui/Submit";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useAppDispatch } from "../../../../hooks/useStore";
import { getNextKeyProps } from "../../../../lib/returnKey";
import { signIn } from "../../../../store/account";
import { call } from "../../../../store/calls";

export function SignUp(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAppForm(signupSchema, { displayName: "", email: "", password: "" }, async (body) =>
    dispatch(signIn(await dispatch(call("signup", { body })))),
  );
  return (
    <WelcomeScreen
      title="Create your account"
      lead="You'll name your academy next. Coaches and families join by invite."
    >
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          kind="name"
          autoComplete="name"
          {...getNextKeyProps(() => form.setFocus("email"))}
        />
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          {...getNextKeyProps(() => form.setFocus("password"))}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          kind="newPassword"
          hint="At least 8 characters."
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Create account" />
      </Card>
      <PrivacyLink />
    </WelcomeScreen>
  );
}
