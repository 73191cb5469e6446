import { NavigationContainerRefContext } from "@react-navigation/native";
import type { Notice } from "@rollaway/contracts";
import { useContext, useEffect, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { useIsInFront } from "../../hooks/useIsInFront";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { Routes } from "../../lib/routes";
import { isAboutSession } from "../../store/chat/badges";
import { readNotices } from "../../store/chat/notices";
import { selectTables } from "../../store/selectors";
import { findRow, rowsOf, type Tables } from "../../store/tables";

type Place = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes] | { name: "Sessions" };

// A thread's notice is read along with its messages.
function shows(place: Place | undefined, notice: Notice, tables: Tables): boolean {
  switch (place?.name) {
    case "Sessions":
      return isAboutSession(notice);
    case "Session":
      return notice.subjectId === place.params.sessionId;
    case "SkillProgress":
      return notice.subjectId === place.params.skillId && notice.athleteId === place.params.athleteId;
    case "Watch":
      return findRow(tables, "feedback", notice.subjectId)?.videoId === place.params.videoId;
    default:
      return false;
  }
}

/** Marks notices as read when the screen that they lead to shows, however the user came to it. */
export function useReadWhatShows(): void {
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  const isInFront = useIsInFront();
  const [place, setPlace] = useState<Place>();
  // A mark that the server refuses leaves its notice unread, and must not be queued for ever.
  const tried = useRef(new WeakSet<Notice>());
  const seen = useAppSelector((state) => {
    const tables = selectTables(state);
    return rowsOf(tables, "notices").filter((notice) => !notice.readAt && shows(place, notice, tables));
  }, shallowEqual);

  useEffect(() => container?.addListener("state", () => setPlace(container.getCurrentRoute() as Place)), [container]);
  useEffect(() => {
    const fresh = seen.filter((notice) => !tried.current.has(notice));
    if (!isInFront) return;
    for (const notice of fresh) tried.current.add(notice);
    dispatch(readNotices(fresh));
  }, [dispatch, isInFront, seen]);
}
