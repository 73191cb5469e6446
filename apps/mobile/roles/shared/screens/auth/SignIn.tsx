import { loginSchema } from "@rollaway/contracts";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { WelcomeScreen } from "../../../../components/navigation/WelcomeScreen";
import { Button } from "../../../../components/ui/Button";
import { Card } from "../../../../components/ui/Card";
import { TextField } from "../../../../components/ui/Field";
import { Submit } from "../../../../components/ui/Submit";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useNav } from "../../../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../../../hooks/useStore";
import { getNextKeyProps } from "../../../../lib/returnKey";
import { signIn } from "../../../../store/account";
import { call } from "../../../../store/calls";

/** Other ways to sign in, which an entry file may hand in. */
export const SignInExtrasContext = createContext<ReactNode>(null);

export function SignIn(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const extras = useContext(SignInExtrasContext);
  const expiredEmail = useAppSelector((state) => state.account.account?.email);
  const form = useAppForm(loginSchema, { email: expiredEmail ?? "", password: "" }, async (body) =>
    dispatch(signIn(await dispatch(call("login", { body })))),
  );
  return (
    <WelcomeScreen
      title="Sign in"
      lead={
        expiredEmail
          ? "Your sign-in ended. Your unsent work syncs as soon as you're back."
          : "A trick counts when you roll away from it."
      }
    >
      <Card>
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
          kind="password"
          onSubmitEditing={form.submit}
        />
        <Submit form={form} label="Sign in" />
        <Button
          variant="ghost"
          size="small"
          className="-my-2"
          label="Forgot password?"
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </Card>
      {!expiredEmail && (
        <>
          <Button variant="soft" label="Start an academy" onPress={() => navigation.navigate("SignUp")} />
          <Button variant="ghost" label="I have an invite" onPress={() => navigation.navigate("AcceptInvite")} />
        </>
      )}
      {extras}
    </WelcomeScreen>
  );
}
