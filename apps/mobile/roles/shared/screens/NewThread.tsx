import { isStaff, type Member, ROLE_LABELS } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { ChildChips } from "../../../components/members/ChildChips";
import { ListScreen } from "../../../components/navigation/Screen";
import { Avatar } from "../../../components/ui/Avatar";
import { SearchField } from "../../../components/ui/Input";
import { Row } from "../../../components/ui/Row";
import { EmptyState } from "../../../components/ui/States";
import { useMe } from "../../../hooks/useMe";
import { useAthletes, useMembers } from "../../../hooks/useMembers";
import { useNav } from "../../../hooks/useNav";
import { useAppSelector } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { dotted, matchesSearch } from "../../../lib/text";

interface Contact {
  person: Member;
  athleteId: string;
  detail: string;
}

function listParentContacts(athletes: Member[], members: Member[]): Contact[] {
  const names = new Map(athletes.map((athlete) => [athlete.id, athlete.displayName]));
  return members.flatMap((person) =>
    person.athleteIds
      .filter((athleteId) => names.has(athleteId))
      .map((athleteId) => ({
        person,
        athleteId,
        detail: dotted(`Parent of ${names.get(athleteId)}`, !person.hasLogin && "Hasn't joined yet"),
      })),
  );
}

function listStaffContacts(athletes: Member[], members: Member[]): Contact[] {
  return athletes.flatMap((athlete) =>
    members
      .filter((person) => isStaff(person.role) && person.hasLogin)
      .map((person) => ({
        person,
        athleteId: athlete.id,
        detail: dotted(ROLE_LABELS[person.role], `About ${athlete.displayName}`),
      })),
  );
}

export function NewThread({ route: { params } }: ScreenProps<"NewThread">): ReactElement {
  const navigation = useNav();
  const me = useMe();
  const ownMemberships = useAppSelector((state) => state.account.account?.members);
  const otherMembers = useMembers().filter(({ id }) => !ownMemberships?.some((membership) => membership.id === id));
  const athletes = useAthletes();
  const [search, setSearch] = useState("");
  const [athleteId, setAthleteId] = useState(params?.athleteId ?? (me.isStaff ? undefined : athletes[0]?.id));
  const selectedAthletes = athletes.filter(({ id }) => !athleteId || id === athleteId);
  const contacts = me.isStaff
    ? listParentContacts(selectedAthletes, otherMembers)
    : listStaffContacts(selectedAthletes, otherMembers);

  return (
    <ListScreen
      title="New message"
      items={contacts.filter(({ person, detail }) => matchesSearch(`${person.displayName} ${detail}`, search))}
      keyOf={(contact) => contact.person.id + contact.athleteId}
      renderItem={({ person, detail, ...contact }) => (
        <Row
          leading={<Avatar name={person.displayName} />}
          title={person.displayName}
          detail={detail}
          onPress={() => navigation.replace("Thread", { ...contact, withId: person.id })}
        />
      )}
      empty={
        contacts.length > 0 ? (
          <EmptyState icon="search" tone="muted" title="Nobody matches" detail="Try another name." />
        ) : (
          <EmptyState
            icon="people-outline"
            title="Nobody to write to yet"
            detail="Messages go between a coach and an athlete's parent. An admin links parents to athletes under Members."
            action={me.isAdmin ? { label: "Open Members", onPress: () => navigation.navigate("Members") } : undefined}
          />
        )
      }
    >
      {contacts.length > 0 && (
        <SearchField
          label={me.isStaff ? "Search parents or athletes" : "Search coaches"}
          value={search}
          onChange={setSearch}
        />
      )}
      {!me.isStaff && <ChildChips label="About" selectedId={athleteId} onSelect={setAthleteId} />}
    </ListScreen>
  );
}
