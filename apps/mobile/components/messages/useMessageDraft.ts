import { useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../hooks/useStore";
import { readJson, writeJson } from "../../services/device/storage";
import { workPrefix } from "../../store/storageKeys";

interface MessageDraft {
  text: string;
  videoId?: string;
}

export const EMPTY_DRAFT: MessageDraft = { text: "" };

/** The thread's unsent text and attachment, persisted across navigation and restarts. Storage errors leave it in memory. */
export function useMessageDraft(threadKey: string): [MessageDraft, (draft: MessageDraft) => void] {
  const { storage } = useServices();
  const accountId = useAppSelector((state) => state.account.account?.id ?? "");
  const storageKey = `${workPrefix(accountId)}message-draft/${threadKey}`;
  const [draft, setDraft] = useState<MessageDraft>();

  useEffect(() => {
    readJson<MessageDraft>(storage, storageKey)
      .then((stored) => setDraft((edited) => edited ?? stored))
      .catch(() => {});
  }, [storage, storageKey]);

  function saveDraft(next: MessageDraft): void {
    setDraft(next);
    const isEmpty = next.text === "" && !next.videoId;
    const write = isEmpty ? storage.remove([storageKey]) : writeJson(storage, storageKey, next);
    write.catch(() => {});
  }

  return [draft ?? EMPTY_DRAFT, saveDraft];
}
