import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { type Appearance, chooseAppearance } from "../../store/settings/appearance";
import { Card } from "../ui/Card";
import { ChipChoice, optionsFrom } from "../ui/Chip";
import { Field } from "../ui/Field";

const OPTIONS = optionsFrom<Appearance>({ system: "Automatic", light: "Light", dark: "Dark" });

export function AppearanceCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const appearance = useAppSelector((state) => state.appearance);
  return (
    <Card>
      <Field label="Appearance">
        <ChipChoice
          label="Appearance"
          options={OPTIONS}
          value={appearance}
          onChange={(chosen) => run(() => dispatch(chooseAppearance(chosen)))}
        />
      </Field>
    </Card>
  );
}
