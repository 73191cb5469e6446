import { MESSAGING_ROLES, type NoticeKind, type Role } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { NOTICE_ICONS } from "../../../components/notices/noticeIcons";
import { PushPrompt } from "../../../components/notices/PushPrompt";
import { Card } from "../../../components/ui/Card";
import { SwitchRow } from "../../../components/ui/Choice";
import { Banner } from "../../../components/ui/States";
import { Text } from "../../../components/ui/Text";
import { useMe } from "../../../hooks/useMe";
import { useRow } from "../../../hooks/useRows";
import { useAppDispatch, useAppSelector } from "../../../hooks/useStore";
import { enqueue } from "../../../store/queue";

const FAMILY_ROLES = ["parent", "athlete"] as const;

const TOGGLES: { kind: NoticeKind; title: string; detail: string; roles: readonly Role[] }[] = [
  { kind: "message", title: "Messages", detail: "When someone writes to you", roles: MESSAGING_ROLES },
  { kind: "feedback", title: "Video feedback", detail: "When a coach reviews a clip", roles: FAMILY_ROLES },
  { kind: "result", title: "Session results", detail: "When a session is finished", roles: FAMILY_ROLES },
  { kind: "mastery", title: "Mastered skills", detail: "When a coach confirms one", roles: FAMILY_ROLES },
  { kind: "cancellation", title: "Cancellations", detail: "When a session is called off", roles: FAMILY_ROLES },
];

export function NotificationSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const me = useMe();
  const muted = useRow("pushPreferences", me.id)?.muted ?? [];
  const isUnavailable = useAppSelector((state) => state.chat.pushPermission === "unavailable");
  return (
    <Screen title="Notifications">
      <PushPrompt title="Alerts are off on this phone" />
      <PushPrompt permission="denied" title="Alerts are blocked on this phone" />
      {isUnavailable && (
        <Banner
          icon="phone-portrait-outline"
          title="This device doesn't get alerts"
          detail="These choices apply to phones that do."
        />
      )}
      <Card>
        {TOGGLES.filter(({ roles }) => roles.includes(me.role)).map(({ kind, title, detail }) => (
          <SwitchRow
            key={kind}
            {...NOTICE_ICONS[kind]}
            title={title}
            detail={detail}
            checked={!muted.includes(kind)}
            onChange={(enabled) => dispatch(enqueue("setPushPreference", { params: { kind }, body: { enabled } }))}
          />
        ))}
      </Card>
      <Text variant="caption" tone="secondary" className="px-2">
        Alerts never show a child's name or a message's text. The inbox and badges keep working with alerts off.
      </Text>
    </Screen>
  );
}
