import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { signOut } from "../../store/account";
import { selectUnsentWork } from "../../store/settings/unsentWork";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";

const SYNCED_QUESTION = {
  title: "Sign out?",
  detail:
    "Everything you did is synced. This device's offline copy is wiped, and you'll need a connection to sign in again.",
  action: "Sign out",
  cancel: "Stay signed in",
  harmless: true,
};

export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { busy, run } = useAction();
  const unsentWork = useAppSelector(selectUnsentWork);

  async function confirmSignOut(): Promise<void> {
    const unsentWorkQuestion = {
      title: "Sign out and lose unsent work?",
      detail: `Only this device has ${unsentWork}. Signing out deletes that for good.`,
      action: "Sign out anyway",
      cancel: "Stay signed in",
    };
    if (await confirm(unsentWork ? unsentWorkQuestion : SYNCED_QUESTION)) await run(() => dispatch(signOut()));
  }

  return (
    <Button variant="plain" size="main" icon="log-out-outline" label="Sign out" busy={busy} onPress={confirmSignOut} />
  );
}
