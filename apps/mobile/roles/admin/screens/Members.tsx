import { isErased, type Member, ROLE_LABELS, type Role } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { InvitePill } from "../../../components/members/InvitePill";
import { WaitingInvites } from "../../../components/members/WaitingInvites";
import { ListScreen } from "../../../components/navigation/Screen";
import { Avatar } from "../../../components/ui/Avatar";
import { Button, IconButton } from "../../../components/ui/Button";
import { ChipChoice, optionsFrom } from "../../../components/ui/Chip";
import { SearchField } from "../../../components/ui/Input";
import { Pill } from "../../../components/ui/Pill";
import { Row } from "../../../components/ui/Row";
import { EmptyState } from "../../../components/ui/States";
import { useMembers } from "../../../hooks/useMembers";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { useRows } from "../../../hooks/useRows";
import { useServices } from "../../../hooks/useServices";
import { athleteDetail, inviteState } from "../../../lib/members";
import { dotted, matchesSearch, sortedByText } from "../../../lib/text";

const FILTERS = optionsFrom({
  all: "Everyone",
  coach: "Coaches",
  parent: "Parents",
  athlete: "Athletes",
  removed: "Removed",
});
type Filter = Role | "all" | "removed";

function useFiltered(filter: Filter): Member[] {
  const current = useMembers();
  const everyone = useRows("members");
  if (filter !== "removed")
    return current.filter(({ role }) => filter === "all" || filter === (role === "admin" ? "coach" : role));
  const removed = everyone.filter((member) => member.status === "removed" && !isErased(member));
  return sortedByText(removed, (member) => member.displayName);
}

export function Members(): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const { clock } = useServices();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const shown = useFiltered(filter).filter(({ displayName, email }) =>
    matchesSearch(dotted(displayName, email), search),
  );
  const newMember = filter === "all" || filter === "removed" ? undefined : { role: filter };
  const detailOf = (member: Member): string =>
    member.athleteIds.length > 0
      ? `Parent of ${member.athleteIds.map(names.member).join(", ")}`
      : dotted(ROLE_LABELS[member.role], athleteDetail(member));

  return (
    <ListScreen
      title="Members"
      actions={
        <IconButton
          label="Import a roster"
          icon="document-attach-outline"
          onPress={() => navigation.navigate("Import", { kind: "roster" })}
        />
      }
      items={shown}
      keyOf={(member) => member.id}
      renderItem={(member) => (
        <Row
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          detail={detailOf(member)}
          trailing={
            member.status === "removed" ? (
              <Pill label="Removed" tone="muted" />
            ) : (
              <InvitePill state={inviteState(member, clock.now())} />
            )
          }
          onPress={() => navigation.navigate("Member", { memberId: member.id })}
        />
      )}
      empty={
        <EmptyState
          icon="search"
          tone="muted"
          title="Nobody here"
          detail="Try another search or filter, or add someone."
        />
      }
      footer={
        <Button
          size="main"
          icon="person-add"
          label="Add member"
          onPress={() => navigation.navigate("AddMember", newMember)}
        />
      }
    >
      <WaitingInvites />
      <SearchField label="Search members" value={search} onChange={setSearch} />
      <ChipChoice scrolls label="Role" options={FILTERS} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
