import { type Member, STANCE_LABELS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { athleteDetail } from "../../lib/members";
import { dotted } from "../../lib/text";
import { DoNotFilmPill } from "../members/DoNotFilmPill";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ChipWrap } from "../ui/Chip";
import { Menu } from "../ui/Menu";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";

const SHORTCUT = { variant: "soft", size: "small", className: "grow" } as const;

function AthleteMenu({ athlete }: { athlete: Member }): ReactElement {
  const navigation = useNav();
  const { role, isStaff, isAdmin } = useMe();
  const athleteId = athlete.id;
  return (
    <Menu
      title={athlete.displayName}
      items={[
        isStaff &&
          !athlete.doNotFilm && {
            title: "Record a clip",
            icon: "videocam-outline",
            onPress: () => navigation.navigate("Record", { athleteId }),
          },
        {
          title: role === "parent" ? "Filming permission" : "Edit details",
          icon: role === "parent" ? "videocam-off-outline" : "create-outline",
          onPress: () => navigation.navigate("AthleteForm", { athleteId }),
        },
        isAdmin && {
          title: "Membership and parents",
          icon: "people-outline",
          onPress: () => navigation.navigate("Member", { memberId: athleteId }),
        },
      ]}
    />
  );
}

/** Who the athlete is, and what the viewer can do about them. */
export function AthleteCard({ athlete }: { athlete: Member }): ReactElement {
  const navigation = useNav();
  const { role } = useMe();
  const { id: athleteId, displayName, stance, doNotFilm } = athlete;
  const isRemoved = athlete.status === "removed";
  return (
    <Card role="group" aria-label={`About ${displayName}`}>
      <Row
        bare
        leading={<Avatar name={displayName} />}
        title={displayName}
        detail={dotted(athleteDetail(athlete), stance !== "n/a" && STANCE_LABELS[stance])}
        action={!isRemoved && <AthleteMenu athlete={athlete} />}
      >
        {(doNotFilm || isRemoved) && (
          <View className="items-start pt-1">
            {isRemoved ? <Pill tone="muted" label="No longer a member" /> : <DoNotFilmPill />}
          </View>
        )}
      </Row>
      <ChipWrap>
        <Button
          {...SHORTCUT}
          icon="document-text-outline"
          label="Term report"
          onPress={() => navigation.navigate("TermReport", { athleteId })}
        />
        {role !== "athlete" && !isRemoved && (
          <Button
            {...SHORTCUT}
            icon="chatbubble-ellipses-outline"
            label="Message"
            aria-label={role === "parent" ? "Message a coach" : "Message a parent"}
            onPress={() => navigation.navigate("NewThread", { athleteId })}
          />
        )}
      </ChipWrap>
    </Card>
  );
}
