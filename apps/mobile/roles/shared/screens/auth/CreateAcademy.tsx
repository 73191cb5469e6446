import { newAcademySchema } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { TimezoneField } from "../../../../components/academy/TimezoneField";
import { WelcomeScreen } from "../../../../components/navigation/WelcomeScreen";
import { SyncBanner } from "../../../../components/sync/SyncBanner";
import { Button } from "../../../../components/ui/Button";
import { Card } from "../../../../components/ui/Card";
import { TextField } from "../../../../components/ui/Field";
import { Submit } from "../../../../components/ui/Submit";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useNav } from "../../../../hooks/useNav";
import { useServices } from "../../../../hooks/useServices";
import { useAppDispatch } from "../../../../hooks/useStore";
import { call, syncNow } from "../../../../store/calls";
import { refreshAccount } from "../../../../store/sync/memberships";

export function CreateAcademy(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const [idempotencyKey] = useState(useServices().newId);
  const timezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const form = useAppForm(newAcademySchema, { name: "", timezone }, async (body) => {
    await dispatch(call("createAcademy", { body }, { idempotencyKey }));
    await dispatch(refreshAccount());
    await dispatch(syncNow());
  });
  return (
    <WelcomeScreen title="Name your academy" lead="You aren't in an academy yet. Create one and you'll be its admin.">
      <SyncBanner />
      <Card>
        <TextField control={form.control} name="name" label="Academy name" kind="name" onSubmitEditing={form.submit} />
        <TimezoneField
          control={form.control}
          name="timezone"
          label="Time zone"
          hint="Sessions and results follow this clock."
        />
        <Submit form={form} label="Create academy" />
      </Card>
      <Button variant="soft" label="I have an invite" onPress={() => navigation.navigate("AcceptInvite")} />
      <Button variant="ghost" label="Settings" onPress={() => navigation.navigate("Settings")} />
    </WelcomeScreen>
  );
}
