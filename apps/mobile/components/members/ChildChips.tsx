import type { ReactElement } from "react";
import { useAthletes, useChildNameFormatter } from "../../hooks/useMembers";
import { ChipChoice } from "../ui/Chip";

interface ChildChipsProps {
  label: string;
  selectedId: string | undefined;
  onSelect(athleteId: string): void;
}

/** A chip for each child of a parent. Renders nothing for fewer than two. */
export function ChildChips({ label, selectedId, onSelect }: ChildChipsProps): ReactElement | null {
  const athletes = useAthletes();
  const formatChildName = useChildNameFormatter();
  if (athletes.length < 2) return null;
  const options = athletes.map(({ id, displayName }) => ({ value: id, label: formatChildName(displayName) }));
  return <ChipChoice scrolls label={label} options={options} value={selectedId} onChange={onSelect} />;
}
