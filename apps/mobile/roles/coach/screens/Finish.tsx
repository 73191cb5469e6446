import { rosterChangesSchema, type Session } from "@rollaway/contracts";
import { MASTERY_LABELS } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { Evidence } from "../../../components/mastery/Evidence";
import { MASTERY_LOOKS } from "../../../components/mastery/MasteryPill";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { ResultCard } from "../../../components/sessions/ResultCard";
import { CheckRow } from "../../../components/ui/Choice";
import { TextField } from "../../../components/ui/Field";
import { Banner } from "../../../components/ui/States";
import { useAppForm } from "../../../hooks/useAppForm";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { useTables } from "../../../hooks/useRows";
import { useSessionResults } from "../../../hooks/useSessionResults";
import { useAppDispatch } from "../../../hooks/useStore";
import { changedFields } from "../../../lib/changedFields";
import type { ScreenProps } from "../../../lib/routes";
import { counted } from "../../../lib/text";
import { enqueue } from "../../../store/queue";
import { confirmSuggestion, type Suggestion, suggestionsFor } from "../../../store/suggestions";
import { OpenSession } from "../OpenSession";

const wrapUpSchema = z.object({
  notes: z.record(z.string(), rosterChangesSchema.shape.coachNote),
  /** Kept as the coach saw them, so that one gone stale is refused where they can see it. */
  confirmed: z.array(z.custom<Suggestion>()),
});

function isSamePair(a: Suggestion, b: Suggestion): boolean {
  return a.athleteId === b.athleteId && a.skillId === b.skillId;
}

function SuggestionCheck({
  suggestion,
  ...check
}: {
  suggestion: Suggestion;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactElement {
  const { skillId, from, to, evidence } = suggestion;
  const { icon, tone, label } = MASTERY_LOOKS[to];
  return (
    <View className="gap-1 rounded-field border border-track px-3 pt-1 pb-3">
      <CheckRow
        {...check}
        icon={icon}
        tone={tone}
        title={`${useNames().skill(skillId)}: ${label}?`}
        detail={`From ${MASTERY_LABELS[from].toLowerCase()} to ${label.toLowerCase()}`}
      />
      <Evidence evidence={evidence} state={to} />
    </View>
  );
}

function WrapUp({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const tables = useTables();
  const results = useSessionResults(session.id).data?.results ?? [];
  const [openedNotes] = useState(() =>
    Object.fromEntries(session.roster.map((entry) => [entry.athleteId, entry.coachNote])),
  );
  const isFinished = session.state === "completed";

  const form = useAppForm(wrapUpSchema, { notes: openedNotes, confirmed: [] }, ({ notes, confirmed }) => {
    for (const [athleteId, coachNote] of Object.entries(changedFields(openedNotes, notes))) {
      dispatch(enqueue("updateRosterEntry", { params: { id: session.id, athleteId }, body: { coachNote } }));
    }
    for (const suggestion of confirmed) dispatch(confirmSuggestion(suggestion));
    if (!isFinished) dispatch(enqueue("finishSession", { params: session }));
    navigation.popTo("Tabs");
    navigation.navigate("Session", { sessionId: session.id });
  });
  const confirmed = form.watch("confirmed");
  // A ticked suggestion is the one that will be saved, so it stays on screen even if newer attempts change the offer.
  const suggestions = results
    .flatMap((result) => suggestionsFor(tables, result))
    .map((latest) => confirmed.find((ticked) => isSamePair(ticked, latest)) ?? latest);
  const setConfirmed = (suggestion: Suggestion, checked: boolean): void =>
    form.setValue(
      "confirmed",
      checked ? [...confirmed, suggestion] : confirmed.filter((other) => !isSamePair(other, suggestion)),
    );

  return (
    <FormScreen
      form={form}
      title={isFinished ? "Notes and mastery" : "Wrap up"}
      subtitle={session.title}
      action={isFinished ? "Save changes" : "Finish session"}
    >
      {suggestions.length > 0 && (
        <Banner
          icon="ribbon-outline"
          tone="accent"
          title={`${counted(suggestions.length, "mastery change")} suggested`}
          detail="Only those you tick are made."
          action={{ label: "Confirm all", onPress: () => form.setValue("confirmed", suggestions) }}
        />
      )}
      {results.map((result) => (
        <ResultCard key={result.id} result={result}>
          {suggestions
            .filter((suggestion) => suggestion.athleteId === result.athleteId)
            .map((suggestion) => (
              <SuggestionCheck
                key={suggestion.skillId}
                suggestion={suggestion}
                checked={confirmed.some((other) => isSamePair(other, suggestion))}
                onChange={(checked) => setConfirmed(suggestion, checked)}
              />
            ))}
          <TextField
            control={form.control}
            name={`notes.${result.athleteId}`}
            label="Note for the family"
            kind="notes"
          />
        </ResultCard>
      ))}
    </FormScreen>
  );
}

export function Finish({ route }: ScreenProps<"Finish">): ReactElement {
  return <OpenSession sessionId={route.params.sessionId} screen={WrapUp} />;
}
