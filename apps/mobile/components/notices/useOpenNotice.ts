import type { Notice } from "@rollaway/contracts";
import { useCallback } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import type { Thunk } from "../../store";
import { syncNow } from "../../store/calls";
import { selectTables } from "../../store/selectors";
import { findRow } from "../../store/tables";

/** A push can arrive before the feedback that it tells of has been pulled. */
function clipOf(feedbackId: string): Thunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const held = (): string | undefined => findRow(selectTables(getState()), "feedback", feedbackId)?.videoId;
    if (!held()) await dispatch(syncNow());
    return held();
  };
}

/** Opens what a notice is about, for the inbox and for a tapped push alike. */
export function useOpenNotice(): (notice: Pick<Notice, "kind" | "athleteId" | "subjectId">) => Promise<void> {
  const dispatch = useAppDispatch();
  const { navigate } = useNav();
  return useCallback(
    async ({ kind, athleteId, subjectId }) => {
      if (kind === "message") return navigate("Thread", { athleteId, withId: subjectId });
      if (kind === "mastery") return navigate("SkillProgress", { athleteId, skillId: subjectId });
      if (kind !== "feedback") return navigate("Session", { sessionId: subjectId });
      const videoId = await dispatch(clipOf(subjectId));
      if (videoId) navigate("Watch", { videoId, feedbackId: subjectId });
      else navigate("Inbox");
    },
    [dispatch, navigate],
  );
}
