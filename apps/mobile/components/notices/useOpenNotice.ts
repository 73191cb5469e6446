import type { Notice } from "@rollaway/contracts";
import { useCallback } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import type { Thunk } from "../../store";
import { syncNow } from "../../store/calls";
import { selectTables } from "../../store/selectors";
import { findRow } from "../../store/tables";

/** Syncs first if needed, because a push can arrive before its feedback is pulled. Undefined if it was withdrawn. */
function findFeedbackVideoId(feedbackId: string): Thunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    if (!findRow(selectTables(getState()), "feedback", feedbackId)) await dispatch(syncNow());
    return findRow(selectTables(getState()), "feedback", feedbackId)?.videoId;
  };
}

/** Opens a notice's subject, for the inbox and for a tapped push. */
export function useOpenNotice(): (notice: Pick<Notice, "kind" | "athleteId" | "subjectId">) => Promise<void> {
  const dispatch = useAppDispatch();
  const { navigate } = useNav();
  return useCallback(
    async ({ kind, athleteId, subjectId }) => {
      switch (kind) {
        case "message":
          return navigate("Thread", { athleteId, withId: subjectId });
        case "mastery":
          return navigate("SkillProgress", { athleteId, skillId: subjectId });
        case "result":
        case "cancellation":
          return navigate("Session", { sessionId: subjectId });
        case "feedback": {
          const videoId = await dispatch(findFeedbackVideoId(subjectId));
          return videoId ? navigate("Watch", { videoId, feedbackId: subjectId }) : navigate("Inbox");
        }
      }
    },
    [dispatch, navigate],
  );
}
