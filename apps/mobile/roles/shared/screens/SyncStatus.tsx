import { dayOf, timeOf } from "@rollaway/progress";
import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { NotSavedList } from "../../../components/sync/NotSavedList";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { selectSyncLook } from "../../../components/sync/SyncIndicator";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Row";
import { Text } from "../../../components/ui/Text";
import { UploadQueue } from "../../../components/video/UploadQueue";
import { useAction } from "../../../hooks/useAction";
import { useCalendar } from "../../../hooks/useCalendar";
import { useAppDispatch, useAppSelector } from "../../../hooks/useStore";
import { friendlyDay } from "../../../lib/dates";
import { counted } from "../../../lib/text";
import { syncNow } from "../../../store/calls";
import { selectCache, selectUnsentCount } from "../../../store/selectors";

export function SyncStatus(): ReactElement {
  const dispatch = useAppDispatch();
  const syncing = useAction();
  const { today, timezone } = useCalendar();
  const { label, icon, tone } = useAppSelector(selectSyncLook);
  const unsent = useAppSelector(selectUnsentCount);
  const syncedAt = useAppSelector((state) => selectCache(state)?.serverTime);
  return (
    <Screen
      title="Sync status"
      footer={
        <Button
          size="main"
          icon="sync"
          label="Sync now"
          busy={syncing.busy}
          onPress={() => syncing.run(() => dispatch(syncNow()))}
        />
      }
    >
      <SyncBanner />
      <Card>
        <Row
          bare
          icon={icon}
          tone={tone}
          title={label}
          detail={
            syncedAt && `Last synced: ${friendlyDay(dayOf(syncedAt, timezone), today)}, ${timeOf(syncedAt, timezone)}`
          }
        />
        <Text tone="secondary">
          {unsent > 0
            ? `${counted(unsent, "change")} waiting. They are sent in order as soon as there's a connection.`
            : "No changes are waiting to be sent."}
        </Text>
      </Card>
      <NotSavedList />
      <UploadQueue />
    </Screen>
  );
}
