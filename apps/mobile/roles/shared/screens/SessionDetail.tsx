import type { Session } from "@rollaway/contracts";
import { dayOf, formatDay, locksAt } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Screen } from "../../../components/navigation/Screen";
import { LogButton } from "../../../components/sessions/LogButton";
import { ResultCard } from "../../../components/sessions/ResultCard";
import { SessionFacts } from "../../../components/sessions/SessionFacts";
import { SessionMenu } from "../../../components/sessions/SessionMenu";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { Avatar } from "../../../components/ui/Avatar";
import { Card, Section } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Row";
import { Banner, Loaded } from "../../../components/ui/States";
import { Text } from "../../../components/ui/Text";
import { ClipShelf } from "../../../components/video/ClipShelf";
import { useCalendar } from "../../../hooks/useCalendar";
import { useMe } from "../../../hooks/useMe";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useSessionResults } from "../../../hooks/useSessionResults";
import { useClosedReason } from "../../../hooks/useSessions";
import type { ScreenProps } from "../../../lib/routes";
import { counted } from "../../../lib/text";

function EditWindow({ finishedAt, isLocked }: { finishedAt: string; isLocked: boolean }): ReactElement {
  const lastDay = formatDay(dayOf(locksAt(finishedAt), useCalendar().timezone), "d MMM");
  if (isLocked)
    return <Banner icon="lock-closed" title="Locked" detail="A session can be edited for 7 days after it finishes." />;
  return (
    <Text variant="caption" tone="muted">
      Open for edits until {lastDay}.
    </Text>
  );
}

function Blocks({ session: { blocks } }: { session: Session }): ReactElement | null {
  const names = useNames();
  if (blocks.length === 0) return null;
  return (
    <Section title="Plan">
      <Card>
        {blocks.map((block, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a block is its place in the plan
          <View key={index} className="gap-0.5">
            <Text variant="label" tone="accent">
              Block {index + 1} · {counted(block.targetAttempts, "attempt")} each
            </Text>
            <Text variant="row">{block.skillIds.map(names.skill).join(", ")}</Text>
            {block.notes ? <Text tone="secondary">{block.notes}</Text> : null}
          </View>
        ))}
      </Card>
    </Section>
  );
}

function Roster({ session }: { session: Session }): ReactElement {
  const navigation = useNav();
  const names = useNames();
  return (
    <Section title="Athletes">
      {session.roster.length === 0 && (
        <Text tone="secondary">Nobody yet. Add athletes to the plan, or from the logger as they arrive.</Text>
      )}
      {session.roster.map(({ athleteId, absent }) => (
        <Row
          key={athleteId}
          leading={<Avatar name={names.member(athleteId)} />}
          title={names.member(athleteId)}
          detail={absent ? "Absent" : undefined}
          onPress={() => navigation.navigate("Athlete", { athleteId })}
        />
      ))}
    </Section>
  );
}

export function SessionDetail({ route: { params } }: ScreenProps<"Session">): ReactElement {
  const { isStaff } = useMe();
  const remote = useSessionResults(params.sessionId);
  const closedReason = useClosedReason(remote.data);
  const held = useRow("sessions", params.sessionId);
  const editable = isStaff && !closedReason ? held : undefined;
  return (
    <Screen
      title={remote.data?.title ?? "Session"}
      actions={
        <>
          <SyncIndicator quiet />
          {isStaff && remote.data && <SessionMenu session={remote.data} editable={editable !== undefined} />}
        </>
      }
      footer={editable && <LogButton session={editable} />}
    >
      <Loaded remote={remote} shapes={["row", "card", "card"]}>
        {(session) => (
          <>
            <Card>
              <SessionFacts session={session} />
              {session.note ? <Text selectable>{session.note}</Text> : null}
              {isStaff && session.finishedAt && (
                <EditWindow finishedAt={session.finishedAt} isLocked={closedReason !== null} />
              )}
            </Card>
            {session.state === "planned" || session.state === "cancelled" ? (
              <Roster session={session} />
            ) : (
              <Section title={session.state === "completed" ? "Results" : "So far"}>
                {session.results.map((result) => (
                  <ResultCard key={result.id} result={result} />
                ))}
              </Section>
            )}
            <ClipShelf sessionId={session.id} />
            <Blocks session={session} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
