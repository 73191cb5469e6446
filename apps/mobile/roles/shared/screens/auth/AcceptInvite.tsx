import { type InvitePreview, passwordSchema, ROLE_LABELS, signupSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { z } from "zod";
import { WelcomeScreen } from "../../../../components/navigation/WelcomeScreen";
import { PrivacyLink } from "../../../../components/settings/PrivacyLink";
import { Button } from "../../../../components/ui/Button";
import { Card } from "../../../../components/ui/Card";
import { TextField } from "../../../../components/ui/Field";
import { Row } from "../../../../components/ui/Row";
import { Loaded } from "../../../../components/ui/States";
import { Submit } from "../../../../components/ui/Submit";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useNav, useRestart } from "../../../../hooks/useNav";
import { useRemote } from "../../../../hooks/useRemote";
import { useAppDispatch } from "../../../../hooks/useStore";
import { getNextKeyProps } from "../../../../lib/returnKey";
import type { ScreenProps } from "../../../../lib/routes";
import { dotted } from "../../../../lib/text";
import { signIn } from "../../../../store/account";
import { call } from "../../../../store/calls";

const TOKEN_IN_LINK = /invite\/(\w+)/;
const linkSchema = z.object({ link: z.string().regex(TOKEN_IN_LINK, "Paste the whole link from your invite e-mail.") });

function PasteLink(): ReactElement {
  const navigation = useNav();
  const form = useAppForm(linkSchema, { link: "" }, ({ link }) =>
    navigation.setParams({ token: TOKEN_IN_LINK.exec(link)?.[1] }),
  );
  return (
    <Card>
      <TextField
        control={form.control}
        name="link"
        label="Invite link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Continue" />
    </Card>
  );
}

function Join({ token, invite }: { token: string; invite: InvitePreview }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const { displayName, password } = signupSchema.shape;
  const schema = z.object({ displayName, password: invite.hasAccount ? passwordSchema : password });
  const form = useAppForm(schema, { displayName: invite.displayName, password: "" }, async (values) =>
    dispatch(signIn(await dispatch(call("acceptInvite", { body: { ...values, token } })))),
  );
  return (
    <Card>
      <Row
        bare
        icon="mail-open-outline"
        title={invite.academyName}
        detail={dotted(ROLE_LABELS[invite.role], invite.email)}
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        kind="name"
        {...getNextKeyProps(() => form.setFocus("password"))}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        kind={invite.hasAccount ? "password" : "newPassword"}
        hint={
          invite.hasAccount
            ? "This address already has an account. Enter its password."
            : "Choose one with at least 8 characters."
        }
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Join" />
      {invite.hasAccount && navigation.getState().routeNames.includes("ForgotPassword") && (
        <Button
          variant="ghost"
          size="small"
          label="Forgot password?"
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      )}
    </Card>
  );
}

export function AcceptInvite({ route }: ScreenProps<"AcceptInvite">): ReactElement {
  const token = route.params?.token;
  const navigation = useNav();
  const restart = useRestart();
  const invite = useRemote("previewInvite", token ? { body: { token } } : null);
  return (
    <WelcomeScreen
      title="Join your academy"
      lead={token ? "You've been invited to Rollaway." : "Open the link in your invite e-mail, or paste it here."}
    >
      {token ? (
        <Loaded remote={invite} shapes={["card"]}>
          {({ item }) => <Join token={token} invite={item} />}
        </Loaded>
      ) : (
        <PasteLink />
      )}
      {(token || !navigation.canGoBack()) && <Button variant="ghost" label="I've already joined" onPress={restart} />}
      <PrivacyLink />
    </WelcomeScreen>
  );
}
