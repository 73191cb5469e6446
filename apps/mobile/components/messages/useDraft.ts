import { useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../hooks/useStore";
import { workPrefix } from "../../store/storageKeys";

/** Unsent text that is still there after leaving the screen or the app. */
export function useDraft(name: string): [text: string, setText: (text: string) => void] {
  const { storage } = useServices();
  const key = useAppSelector((state) => `${workPrefix(state.account.account?.id ?? "")}message-draft/${name}`);
  const [text, setText] = useState<string>();
  useEffect(() => {
    void storage.read([key]).then(([kept]) => setText((typed) => typed ?? kept));
  }, [storage, key]);
  return [
    text ?? "",
    (typed) => {
      setText(typed);
      // On a full device the text is still on screen, and sending it says so if it can't be saved.
      (typed ? storage.write([[key, typed]]) : storage.remove([key])).catch(() => {});
    },
  ];
}
