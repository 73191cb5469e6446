import { deletionSchema, type Role } from "@rollaway/contracts";
import type { ReactElement } from "react";
import Toast from "react-native-toast-message";
import { DeletionScreen } from "../../../../components/settings/DeletionScreen";
import { LastAdminScreen } from "../../../../components/settings/LastAdminScreen";
import { TextField } from "../../../../components/ui/Field";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useIsOnlyAdmin } from "../../../../hooks/useIsOnlyAdmin";
import { useAppDispatch, useAppSelector } from "../../../../hooks/useStore";
import { deleteAccount } from "../../../../store/settings/deletion";
import { selectUnsentWork } from "../../../../store/settings/unsentWork";

const STAFF_OUTCOME = {
  erased: "Your messages, feedback drafts and voice notes.",
  kept: "The sessions you ran, the clips you filmed and the drawings you sent, under “Former coach”.",
};

const OUTCOMES: Record<Role, typeof STAFF_OUTCOME> = {
  admin: STAFF_OUTCOME,
  coach: STAFF_OUTCOME,
  parent: {
    erased: "The messages you sent as a parent, and your links to your children.",
    kept: "Your children's records. To have them erased too, ask an admin first.",
  },
  athlete: {
    erased: "Your profile, coach notes, competition results and feedback, messages about you, and clips of you alone.",
    kept: "Your attempts, with no name, and clips in which others are tagged too.",
  },
};

export function DeleteAccount(): ReactElement {
  const dispatch = useAppDispatch();
  const isOnlyAdmin = useIsOnlyAdmin();
  const memberships = useAppSelector((state) => state.account.account?.members);
  const unsentWork = useAppSelector(selectUnsentWork);
  const form = useAppForm(deletionSchema, { password: "" }, async ({ password }) => {
    await dispatch(deleteAccount(password));
    Toast.show({ type: "success", text1: "Your account was deleted" });
  });

  if (isOnlyAdmin) return <LastAdminScreen />;
  const outcomes = [...new Set(memberships?.map(({ role }) => OUTCOMES[role]))];
  return (
    <DeletionScreen
      form={form}
      title="Delete account"
      submitLabel="Delete my account"
      erased={[
        "Your name, e-mail address and password, in every academy you joined.",
        ...outcomes.map((outcome) => outcome.erased),
        ...(unsentWork ? [`What only this device has: ${unsentWork}.`] : []),
      ]}
      kept={outcomes.map((outcome) => outcome.kept)}
    >
      <TextField control={form.control} name="password" label="Your password" kind="password" />
    </DeletionScreen>
  );
}
