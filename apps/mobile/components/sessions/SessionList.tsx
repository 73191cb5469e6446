import type { Page, Session } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { useSessions } from "../../hooks/useSessions";
import { useAppDispatch } from "../../hooks/useStore";
import { readOrRecall } from "../../store/replies";
import { ListScreen, type ScreenFrameProps } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { ChipChoice, optionsFrom } from "../ui/Chip";
import { EmptyState } from "../ui/States";
import { SessionRow } from "./SessionRow";

const PERIODS = optionsFrom({ upcoming: "Upcoming", past: "Past" });

export function isUpcoming({ state, day }: Session, today: string): boolean {
  return state === "in_progress" || (state !== "completed" && day >= today);
}

/** A screen of sessions, the academy's or one athlete's. Those from before the sync horizon are read page by page. */
export function SessionList({ athleteId, ...frame }: ScreenFrameProps & { athleteId?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { isStaff } = useMe();
  const { today, horizon } = useCalendar();
  const loading = useAction();
  const held = useSessions().filter(
    (session) => !athleteId || session.roster.some((entry) => entry.athleteId === athleteId),
  );
  const upcoming = held.filter((session) => isUpcoming(session, today));
  const [chosenPeriod, setPeriod] = useState<"upcoming" | "past">();
  const [older, setOlder] = useState<Page<Session>>();

  const heldIds = new Set(held.map((session) => session.id));
  const past = [...held, ...(older?.items ?? []).filter((session) => !heldIds.has(session.id))]
    .filter((session) => !isUpcoming(session, today))
    .sort((a, b) => (a.startsAt < b.startsAt ? 1 : -1));
  const period = chosenPeriod ?? (upcoming.length === 0 && past.length > 0 ? "past" : "upcoming");

  const loadOlder = (): Promise<void> =>
    loading.run(async () => {
      const page = await dispatch(
        readOrRecall("listSessions", { query: { athleteId, before: horizon, cursor: older?.nextCursor } }),
      );
      setOlder({ ...page, items: [...(older?.items ?? []), ...page.items] });
    });

  const nothingPlanned = isStaff
    ? "Plan a session, and it's ready to log with or without a signal."
    : "Sessions show here as soon as a coach plans them.";
  return (
    <ListScreen
      {...frame}
      items={period === "past" ? past : upcoming}
      keyOf={(session) => session.id}
      renderItem={(session) => <SessionRow session={session} />}
      empty={
        period === "past" ? (
          <EmptyState
            icon="time-outline"
            title="No recent sessions"
            detail="Finished sessions show here with their results."
          />
        ) : (
          <EmptyState icon="calendar-outline" title="Nothing planned" detail={nothingPlanned} />
        )
      }
      end={
        period === "past" &&
        (!older || older.nextCursor !== undefined) && (
          <Button variant="ghost" label="Show earlier sessions" busy={loading.busy} onPress={loadOlder} />
        )
      }
    >
      <ChipChoice label="Period" options={PERIODS} value={period} onChange={setPeriod} />
    </ListScreen>
  );
}
