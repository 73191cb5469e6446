import { isErased, isStaff, type Member, type Role } from "@rollaway/contracts";
import { type ReactElement, useMemo, useState } from "react";
import { MemberRow } from "../../../components/members/MemberRow";
import { WaitingInvites } from "../../../components/members/WaitingInvites";
import { ListScreen } from "../../../components/navigation/Screen";
import { Button, IconButton } from "../../../components/ui/Button";
import { ChipChoice, optionsFrom } from "../../../components/ui/Chip";
import { SearchField } from "../../../components/ui/Input";
import { EmptyState } from "../../../components/ui/States";
import { useNav } from "../../../hooks/useNav";
import { useRows } from "../../../hooks/useRows";
import { dotted, matchesSearch, sortedByText } from "../../../lib/text";

const FILTERS = optionsFrom({
  all: "Everyone",
  coach: "Coaches",
  parent: "Parents",
  athlete: "Athletes",
  removed: "Removed",
});
type Filter = Role | "all" | "removed";

function matchesFilter(member: Member, filter: Filter): boolean {
  if (member.status === "removed") return filter === "removed" && !isErased(member);
  if (filter === "coach") return isStaff(member.role);
  return filter === "all" || filter === member.role;
}

export function Members(): ReactElement {
  const navigation = useNav();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const members = useRows("members");
  const sortedMembers = useMemo(() => sortedByText(members, (member) => member.displayName), [members]);
  const visibleMembers = sortedMembers.filter(
    (member) => matchesFilter(member, filter) && matchesSearch(dotted(member.displayName, member.email), search),
  );
  const newMember = filter === "all" || filter === "removed" ? undefined : { role: filter };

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
      items={visibleMembers}
      keyOf={(member) => member.id}
      renderItem={(member) => <MemberRow member={member} />}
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
