import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { DoNotFilmPill } from "../../../components/members/DoNotFilmPill";
import { FirstAthletePrompt } from "../../../components/members/FirstAthletePrompt";
import { ListScreen } from "../../../components/navigation/Screen";
import { Avatar } from "../../../components/ui/Avatar";
import { Button } from "../../../components/ui/Button";
import { ChipChoice } from "../../../components/ui/Chip";
import { SearchField } from "../../../components/ui/Input";
import { Row } from "../../../components/ui/Row";
import { EmptyState } from "../../../components/ui/States";
import { useMe } from "../../../hooks/useMe";
import { useAthletes, useGroups } from "../../../hooks/useMembers";
import { useNav } from "../../../hooks/useNav";
import { athleteDetail } from "../../../lib/members";
import { matchesSearch, nounFor } from "../../../lib/text";

function NoAthletes({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { isAdmin } = useMe();
  if (isFiltered)
    return <EmptyState icon="search" tone="muted" title="No athletes match" detail="Try another name or group." />;
  return isAdmin ? (
    <FirstAthletePrompt />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No athletes yet"
      detail="They show here once your academy's admin adds them."
    />
  );
}

export function Athletes(): ReactElement {
  const navigation = useNav();
  const { isAdmin } = useMe();
  const athletes = useAthletes();
  const groups = useGroups();
  const [search, setSearch] = useState("");
  const [groupName, setGroupName] = useState("");
  const group = groups.find(({ name }) => name === groupName);
  const shown = athletes.filter(
    ({ id, displayName }) => (!group || group.athleteIds.includes(id)) && matchesSearch(displayName, search),
  );
  const groupOptions = [
    { value: "", label: "All groups" },
    ...groups.map(({ name }) => ({ value: name, label: name })),
  ];

  return (
    <ListScreen
      title="Athletes"
      hero={{
        lead: "Your",
        pills: [
          { icon: "person-outline", value: athletes.length, label: nounFor(athletes.length, "athlete") },
          { icon: "people-outline", value: groups.length, label: nounFor(groups.length, "group") },
        ],
      }}
      items={shown}
      keyOf={(athlete) => athlete.id}
      renderItem={(athlete) => (
        <Row
          leading={<Avatar name={athlete.displayName} />}
          title={athlete.displayName}
          detail={athleteDetail(athlete)}
          onPress={() => navigation.navigate("Athlete", { athleteId: athlete.id })}
        >
          {athlete.doNotFilm && (
            <View className="flex-row pt-0.5">
              <DoNotFilmPill />
            </View>
          )}
        </Row>
      )}
      empty={<NoAthletes isFiltered={athletes.length > 0} />}
      footer={
        isAdmin &&
        athletes.length > 0 && (
          <Button
            size="main"
            icon="person-add"
            label="Add an athlete"
            onPress={() => navigation.navigate("AddMember", { role: "athlete" })}
          />
        )
      }
    >
      {athletes.length > 0 && <SearchField label="Search athletes" value={search} onChange={setSearch} />}
      {groups.length > 0 && (
        <ChipChoice scrolls label="Group" options={groupOptions} value={group?.name ?? ""} onChange={setGroupName} />
      )}
    </ListScreen>
  );
}
