import { formatDay } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import type { HistoryStatus } from "../../hooks/useHistory";
import { describeFailure } from "../../lib/failure";
import { Banner } from "../ui/States";

/** Says so where the days before the sync horizon could be neither read nor recalled. */
export function OlderHistoryBanner({ history }: { history: HistoryStatus }): ReactElement | null {
  const { horizon } = useCalendar();
  if (history.isWhole || history.error === undefined) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={describeFailure(history.error).title}
      detail={`Anything before ${formatDay(horizon)} isn't on this device yet.`}
      action={{ label: "Retry", onPress: history.retry }}
    />
  );
}
