import { deletionSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import Toast from "react-native-toast-message";
import { z } from "zod";
import { DeletionScreen } from "../../../components/settings/DeletionScreen";
import { TextField } from "../../../components/ui/Field";
import { Row } from "../../../components/ui/Row";
import { useAppForm } from "../../../hooks/useAppForm";
import { useAthletes } from "../../../hooks/useMembers";
import { useNav } from "../../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../../hooks/useStore";
import { counted, matchesSearch } from "../../../lib/text";
import { writeNow } from "../../../store/calls";
import { selectMembership } from "../../../store/selectors";

export function DeleteAcademy(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const athleteCount = useAthletes().length;
  const { id: memberId, academyName = "" } = useAppSelector(selectMembership) ?? {};
  const hint = `Type “${academyName}” to confirm.`;
  // `matchesSearch` ignores case, accents and apostrophe variants, which depend on the keyboard.
  const schema = deletionSchema.extend({ name: z.string().refine((typed) => matchesSearch(typed, academyName), hint) });
  const form = useAppForm(schema, { name: "", password: "" }, async ({ password }) => {
    await dispatch(writeNow("deleteAcademy", { body: { password } }, { memberId }));
    Toast.show({ type: "success", text1: "The academy was deleted" });
  });
  return (
    <DeletionScreen
      form={form}
      title="Delete academy"
      submitLabel="Delete this academy"
      erased={[
        `All of ${academyName}: its curriculum, its sessions and the records of ${counted(athleteCount, "athlete")}.`,
        "Every clip, feedback, competition and message. Everyone loses access at once.",
      ]}
      kept={["Each person's own account, yours too, and their other academies."]}
      advice={
        <Row
          icon="download"
          title="Export first"
          detail="Keep a copy of the academy's data"
          onPress={() => navigation.navigate("Export")}
        />
      }
    >
      <TextField control={form.control} name="name" label="Academy name" kind="name" hint={hint} />
      <TextField control={form.control} name="password" label="Your password" kind="password" />
    </DeletionScreen>
  );
}
