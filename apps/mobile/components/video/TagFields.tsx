import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useAthletes } from "../../hooks/useMembers";
import { useNames } from "../../hooks/useNames";
import { useRow } from "../../hooks/useRows";
import { useSessions } from "../../hooks/useSessions";
import { friendlyDay, sessionHours } from "../../lib/dates";
import { athleteDetail } from "../../lib/members";
import type { Tagging } from "../../lib/tagging";
import { SkillPicker } from "../curriculum/SkillPicker";
import { Chip } from "../ui/Chip";
import { type PickerProps, PickerSheet } from "../ui/PickerSheet";
import { Row } from "../ui/Row";

const NO_SESSION = "";

function FilmablePicker({ sessionId, ...picker }: PickerProps & Pick<Tagging, "sessionId">): ReactElement {
  const roster = useRow("sessions", sessionId)?.roster;
  const options = useAthletes().map((athlete) => ({
    id: athlete.id,
    title: athlete.displayName,
    detail: athlete.doNotFilm ? "Do not film" : athleteDetail(athlete),
    disabled: athlete.doNotFilm && !picker.chosenIds?.includes(athlete.id),
    heading: roster && (roster.some((entry) => entry.athleteId === athlete.id) ? "In this session" : "Others"),
  }));
  options.sort((a, b) => Number(a.heading === "Others") - Number(b.heading === "Others"));
  return <PickerSheet {...picker} options={options} empty="There are no athletes yet. An admin can add them." />;
}

function SessionPicker(picker: PickerProps): ReactElement {
  const { today, timezone } = useCalendar();
  const options = useSessions()
    .filter((session) => session.day <= today && session.state !== "cancelled")
    .reverse()
    .map((session) => ({
      id: session.id,
      title: session.title,
      detail: sessionHours(session, timezone),
      heading: friendlyDay(session.day, today),
    }));
  return <PickerSheet {...picker} options={[{ id: NO_SESSION, title: "No session" }, ...options]} empty="" />;
}

interface TagFieldsProps {
  value: Tagging;
  onChange(value: Tagging): void;
  /** Renders one line of chips instead of rows, to leave more height for the viewfinder. */
  compact?: boolean;
}

export function TagFields({ value, onChange, compact }: TagFieldsProps): ReactElement {
  const { athleteIds, skillId, sessionId } = value;
  const names = useNames();
  const session = useRow("sessions", sessionId);
  const fields = [
    {
      label: "Athletes",
      icon: "people-outline",
      placeholder: "Who is in it?",
      selection: athleteIds.map(names.member).join(", "),
    },
    { label: "Skill", icon: "flash-outline", placeholder: "Which trick?", selection: skillId && names.skill(skillId) },
    {
      label: "Session",
      icon: "calendar-outline",
      placeholder: "Optional",
      selection: sessionId && (session?.title ?? "An earlier session"),
    },
  ] as const;
  const [openPicker, setOpenPicker] = useState<"Athletes" | "Skill" | "Session">();
  const picker = { title: openPicker ?? "", onClose: () => setOpenPicker(undefined) };

  const controls = fields.map(({ label, icon, placeholder, selection }) => {
    const onPress = (): void => setOpenPicker(label);
    if (!compact)
      return <Row key={label} bare icon={icon} title={label} detail={selection || placeholder} onPress={onPress} />;
    if (!selection) return <Chip key={label} icon="add" label={label} onPress={onPress} />;
    return <Chip key={label} icon={icon} label={selection} aria-label={`${label}: ${selection}`} onPress={onPress} />;
  });

  return (
    <>
      {compact ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          {controls}
        </ScrollView>
      ) : (
        controls
      )}
      {openPicker === "Athletes" && (
        <FilmablePicker
          {...picker}
          sessionId={sessionId}
          chosenIds={athleteIds}
          onChange={(ids) => onChange({ ...value, athleteIds: ids })}
        />
      )}
      {openPicker === "Skill" && (
        <SkillPicker
          {...picker}
          chosenIds={skillId ? [skillId] : []}
          onPick={(id) => onChange({ ...value, skillId: id === skillId ? null : id })}
        />
      )}
      {openPicker === "Session" && (
        <SessionPicker
          {...picker}
          chosenIds={[sessionId ?? NO_SESSION]}
          onPick={(id) => onChange({ ...value, sessionId: id || null })}
        />
      )}
    </>
  );
}
