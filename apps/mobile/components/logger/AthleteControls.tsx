import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { useAppSelector } from "../../hooks/useStore";
import { lastAttempt } from "../../store/queries";
import { selectTables } from "../../store/selectors";
import { DoNotFilmPill } from "../members/DoNotFilmPill";
import { IconButton } from "../ui/Button";
import { Menu } from "../ui/Menu";

export interface Tile {
  sessionId: string;
  athleteId: string;
  skillId: string;
}

export function FilmButton(tile: Tile): ReactElement {
  const navigation = useNav();
  const athlete = useRow("members", tile.athleteId);
  if (athlete?.doNotFilm) return <DoNotFilmPill />;
  return (
    <IconButton
      label={`Film ${athlete?.displayName}`}
      icon="videocam-outline"
      onPress={() => navigation.navigate("Record", tile)}
    />
  );
}

export function AthleteMenu({ name, onAbsent, ...tile }: Tile & { name: string; onAbsent?(): void }): ReactElement {
  const navigation = useNav();
  const hasAttempts = useAppSelector((state) => lastAttempt(selectTables(state), tile) !== undefined);
  return (
    <Menu
      title={name}
      items={[
        {
          title: "Progress on this skill",
          icon: "trending-up",
          onPress: () => navigation.navigate("SkillProgress", tile),
        },
        !hasAttempts && onAbsent && { title: "Mark absent", icon: "person-remove-outline", onPress: onAbsent },
      ]}
    />
  );
}
