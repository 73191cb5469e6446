import { endpoints, resetPasswordSchema } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { WelcomeScreen } from "../../../../components/navigation/WelcomeScreen";
import { Button } from "../../../../components/ui/Button";
import { Card } from "../../../../components/ui/Card";
import { TextField } from "../../../../components/ui/Field";
import { Submit } from "../../../../components/ui/Submit";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useAppDispatch } from "../../../../hooks/useStore";
import { signIn } from "../../../../store/account";
import { call } from "../../../../store/calls";

function EnterCode({ email, onRestart }: { email: string; onRestart(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAppForm(resetPasswordSchema, { email, code: "", password: "" }, async (body) =>
    dispatch(signIn(await dispatch(call("resetPassword", { body })))),
  );
  return (
    <WelcomeScreen
      title="Check your e-mail"
      lead={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
    >
      <Card>
        <TextField control={form.control} name="code" label="Code" inputMode="numeric" autoComplete="one-time-code" />
        <TextField
          control={form.control}
          name="password"
          label="New password"
          kind="newPassword"
          hint="At least 8 characters. This signs you out everywhere else."
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Set password" />
      </Card>
      <Button variant="ghost" label="Send a new code" onPress={onRestart} />
    </WelcomeScreen>
  );
}

export function ForgotPassword(): ReactElement {
  const dispatch = useAppDispatch();
  const [sentTo, setSentTo] = useState<string>();
  const form = useAppForm(endpoints.forgotPassword.body, { email: "" }, async (body) => {
    await dispatch(call("forgotPassword", { body }));
    setSentTo(body.email);
  });
  if (sentTo) return <EnterCode email={sentTo} onRestart={() => setSentTo(undefined)} />;
  return (
    <WelcomeScreen title="Reset your password" lead="We'll e-mail you a code.">
      <Card>
        <TextField control={form.control} name="email" label="E-mail" kind="email" onSubmitEditing={form.submit} />
        <Submit form={form} label="Send code" />
      </Card>
    </WelcomeScreen>
  );
}
