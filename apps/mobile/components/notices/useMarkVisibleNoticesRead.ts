import { NavigationContainerRefContext } from "@react-navigation/native";
import type { Notice } from "@rollaway/contracts";
import { useContext, useEffect, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { Routes } from "../../lib/routes";
import { isAboutSession } from "../../store/chat/badges";
import { markNoticesRead } from "../../store/chat/notices";
import { selectTables } from "../../store/selectors";
import { findRow, rowsOf, type Tables } from "../../store/tables";

/** The routes that show a notice's subject. A message notice is marked as read with its thread instead. */
type SubjectRoute =
  | { name: "Sessions" }
  | { name: "Session"; params: Routes["Session"] }
  | { name: "SkillProgress"; params: Routes["SkillProgress"] }
  | { name: "Watch"; params: Routes["Watch"] };

function isSubjectVisible(route: SubjectRoute | undefined, notice: Notice, tables: Tables): boolean {
  switch (route?.name) {
    case "Sessions":
      return isAboutSession(notice);
    case "Session":
      return notice.subjectId === route.params.sessionId;
    case "SkillProgress":
      return notice.subjectId === route.params.skillId && notice.athleteId === route.params.athleteId;
    case "Watch":
      return findRow(tables, "feedback", notice.subjectId)?.videoId === route.params.videoId;
    default:
      return false;
  }
}

/** Marks a notice as read when its subject is on screen, however the user navigated there. */
export function useMarkVisibleNoticesRead(): void {
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  const isForeground = useIsForeground();
  const [route, setRoute] = useState<SubjectRoute>();
  // A notice stays unread if the server refuses the call, which must not be queued again in a loop.
  const submitted = useRef(new WeakSet<Notice>());
  const visibleUnread = useAppSelector((state) => {
    const tables = selectTables(state);
    return rowsOf(tables, "notices").filter((notice) => !notice.readAt && isSubjectVisible(route, notice, tables));
  }, shallowEqual);

  useEffect(
    () => container?.addListener("state", () => setRoute(container.getCurrentRoute() as SubjectRoute)),
    [container],
  );
  useEffect(() => {
    if (!isForeground) return;
    const notices = visibleUnread.filter((notice) => !submitted.current.has(notice));
    for (const notice of notices) submitted.current.add(notice);
    dispatch(markNoticesRead(notices));
  }, [dispatch, isForeground, visibleUnread]);
}
