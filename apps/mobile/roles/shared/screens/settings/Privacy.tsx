import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { Screen } from "../../../../components/navigation/Screen";
import { type Facts, FactsCard } from "../../../../components/settings/FactsCard";
import { Row } from "../../../../components/ui/Row";
import { Text } from "../../../../components/ui/Text";
import { useAction } from "../../../../hooks/useAction";
import { useAppSelector } from "../../../../hooks/useStore";

const TOPICS: Facts[] = [
  {
    icon: "person",
    title: "Your account",
    facts: [
      "We store your name, your e-mail address and a scrambled form of your password.",
      "Only you and your academy's admins see your e-mail address.",
      "Families see the coaches' names. A parent never sees another parent.",
    ],
  },
  {
    icon: "stats-chart",
    title: "Training",
    facts: [
      "For each athlete: name, birth year, stance, groups, attempts, mastery, coach notes and competition results.",
      "The academy's coaches and admins see them, and so do the athlete and their parents. Other families don't.",
    ],
  },
  {
    icon: "videocam",
    title: "Clips and feedback",
    facts: [
      "Coaches, admins and the family of each tagged athlete see a clip. Its location data is removed.",
      "A draft is its coach's alone. Sent feedback is seen by staff and by the families it was sent to.",
      "A parent or admin can mark a child “Do not film”.",
    ],
  },
  {
    icon: "chatbubbles",
    title: "Messages",
    facts: [
      "Only the coach and the parent in a conversation can open it.",
      "When a message is reported, an admin sees that message alone. If no admin can review it, it goes to support.",
    ],
  },
  {
    icon: "phone-portrait",
    title: "This device and others",
    facts: [
      "A copy of what you may see is kept here, so that Rollaway works offline. Signing out wipes it.",
      "Push alerts travel through Expo, Apple and Google. They hold no child's name and no message text.",
      "Crash reports, where turned on, go to Sentry with your role and the academy's id, and none of your content.",
    ],
  },
  {
    icon: "trash",
    title: "Leaving",
    facts: [
      "Parents and admins can export their data from Settings.",
      "Deleting your account erases your details, messages, drafts and voice notes.",
      "To erase a child who has no login, ask an admin. Their attempts stay in the academy's totals, with no name.",
    ],
  },
];

export function Privacy(): ReactElement {
  const { run } = useAction();
  const supportEmail = useAppSelector((state) => state.account.account?.supportEmail);
  return (
    <Screen title="Privacy">
      <Text variant="lead" tone="secondary">
        What Rollaway stores, and who sees it. It shows no adverts and doesn't track you.
      </Text>
      {TOPICS.map((topic) => (
        <FactsCard key={topic.title} {...topic} />
      ))}
      {supportEmail ? (
        <Row
          icon="mail"
          title="Contact support"
          detail={supportEmail}
          onPress={() => run(() => openURL(`mailto:${supportEmail}`))}
        />
      ) : null}
    </Screen>
  );
}
