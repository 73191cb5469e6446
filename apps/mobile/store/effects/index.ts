import type { CallName } from "@rollaway/contracts";
import { createdId, type QueueItem } from "../queueItem";
import { type Tables, TablesDraft } from "../tables";
import { attemptEffects } from "./attemptEffects";
import { competitionEffects } from "./competitionEffects";
import { curriculumEffects } from "./curriculumEffects";
import type { Effects } from "./effect";
import { feedbackEffects } from "./feedbackEffects";
import { masteryEffects } from "./masteryEffects";
import { memberEffects } from "./memberEffects";
import { messageEffects } from "./messageEffects";
import { noticeEffects } from "./noticeEffects";
import { sessionEffects } from "./sessionEffects";
import { videoEffects } from "./videoEffects";

const effects: Effects = {
  ...attemptEffects,
  ...competitionEffects,
  ...curriculumEffects,
  ...feedbackEffects,
  ...masteryEffects,
  ...memberEffects,
  ...messageEffects,
  ...noticeEffects,
  ...sessionEffects,
  ...videoEffects,
};

function applyEffect<Name extends CallName>(draft: TablesDraft, item: QueueItem<Name>): void {
  effects[item.name]?.(draft, item.input, { ...item, id: createdId(item) ?? item.id });
}

/** The tables as they will be once the server has taken these items. */
export function overlay(tables: Tables, items: readonly QueueItem[]): Tables {
  const draft = new TablesDraft(tables);
  for (const item of items) applyEffect(draft, item);
  return draft.tables;
}
