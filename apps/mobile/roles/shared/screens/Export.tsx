import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Screen } from "../../../components/navigation/Screen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { SwitchRow } from "../../../components/ui/Choice";
import { Row, type RowContentProps } from "../../../components/ui/Row";
import { Text } from "../../../components/ui/Text";
import { useAction } from "../../../hooks/useAction";
import { useMe } from "../../../hooks/useMe";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../hooks/useStore";
import { mediaUrl } from "../../../lib/clips";
import { writeNow } from "../../../store/calls";

const CONTENTS: Record<"academy" | "family", { lead: string; rows: RowContentProps[]; note: string }> = {
  academy: {
    lead: "The whole academy, as a zip of CSV files that any spreadsheet opens.",
    rows: [
      { icon: "people", title: "Roster and members", detail: "Athletes, parents and coaches" },
      { icon: "layers", title: "Curriculum and skill states", detail: "With every change of state" },
      { icon: "calendar", title: "Sessions", detail: "Plans, notes, results and every attempt" },
      { icon: "trophy", title: "Competition results", detail: "Placings and scores" },
    ],
    note: "Messages and feedback drafts are private, so they are left out. The zip holds children's details: keep it somewhere safe.",
  },
  family: {
    lead: "All that you can see in Rollaway, as a zip of CSV files that any spreadsheet opens.",
    rows: [
      { icon: "ribbon", title: "Skills and progress", detail: "With every change of state" },
      { icon: "calendar", title: "Sessions", detail: "Results and the coach's notes" },
      { icon: "trophy", title: "Competition results", detail: "Placings and scores" },
      { icon: "chatbubbles", title: "Your messages", detail: "Every conversation with a coach" },
    ],
    note: "It holds no other family's details.",
  },
};

export function Export(): ReactElement {
  const dispatch = useAppDispatch();
  const { documents, apiUrl } = useServices();
  const { run, busy } = useAction();
  const [includesClips, setIncludesClips] = useState(false);
  const { lead, rows, note } = CONTENTS[useMe().isAdmin ? "academy" : "family"];
  const startDownload = async (): Promise<void> => {
    // `writeNow` sends this device's queued writes first, so that the export includes them.
    const { item } = await dispatch(
      writeNow("createExportLink", { body: { contents: includesClips ? "everything" : "tables" } }),
    );
    await documents.downloadFile(mediaUrl(apiUrl, item.url));
  };
  return (
    <Screen
      title="Export"
      footer={
        <Button
          size="main"
          icon="download"
          label="Download"
          busy={busy}
          onPress={() => run(startDownload, "Download started")}
        />
      }
    >
      <Text variant="lead" tone="secondary">
        {lead}
      </Text>
      <Card>
        <View className="gap-1">
          {rows.map((row) => (
            <Row key={row.title} bare {...row} />
          ))}
        </View>
      </Card>
      <Card>
        <SwitchRow
          icon="videocam"
          title="Include clips"
          detail="At full quality, with their voice notes. This can be many gigabytes."
          checked={includesClips}
          onChange={setIncludesClips}
        />
      </Card>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </Screen>
  );
}
