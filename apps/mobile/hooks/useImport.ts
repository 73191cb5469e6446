import {
  ApiError,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  MAX_IMPORT_BYTES,
} from "@rollaway/contracts";
import { useState } from "react";
import type { PickedFile } from "../services/device/documents";
import { call, writeNow } from "../store/calls";
import { useAction } from "./useAction";
import { useServices } from "./useServices";
import { useAppDispatch } from "./useStore";

/** Long enough to upload `MAX_IMPORT_BYTES` over a slow connection. */
const TIMEOUT_MS = 120_000;

export interface ImportDraft {
  file: PickedFile;
  options: ImportOptions;
  commit: boolean;
  isPending?: boolean;
  /** The latest response, which stays on screen while the next request is pending. */
  preview?: ImportPreview;
  error?: unknown;
}

export interface ImportFlow {
  draft?: ImportDraft;
  isCommitting: boolean;
  pickFile(): Promise<void>;
  updateOptions(changes: ImportOptions): void;
  commitImport(): void;
  retryRequest(): void;
  clearDraft(): void;
}

/** The file is uploaded again with each change of options, so the server keeps no state before the commit. */
export function useImport(kind: ImportKind): ImportFlow {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const { run } = useAction();
  const [draft, setDraft] = useState<ImportDraft>();
  const isCommitting = Boolean(draft?.commit && draft.isPending);

  async function uploadFile({ file: { bytes }, options, commit }: ImportDraft): Promise<ImportPreview> {
    if (!bytes) throw new ApiError("too_large", "This file is over 5 MB. Split it, and import each part.");
    const input = { params: { kind }, query: { ...options, commit: String(commit) } };
    const sendRequest = commit ? writeNow : call;
    const { item } = await dispatch(sendRequest("importSheet", input, { bytes, timeoutMs: TIMEOUT_MS }));
    return item;
  }

  async function submitDraft(next: ImportDraft): Promise<void> {
    const pending = { ...next, isPending: true, error: undefined };
    setDraft(pending);
    const result = await uploadFile(pending).then(
      (preview) => ({ preview }),
      (error: unknown) => ({ error }),
    );
    // A response is stale if the draft was replaced or cleared meanwhile.
    setDraft((current) => (current === pending ? { ...pending, ...result, isPending: false } : current));
  }

  return {
    draft,
    isCommitting,
    pickFile: () =>
      run(async () => {
        const file = await documents.pickSpreadsheet(MAX_IMPORT_BYTES);
        if (file) await submitDraft({ file, options: {}, commit: false });
      }),
    updateOptions(changes) {
      if (!draft || isCommitting) return;
      // Column matches and answers apply to one sheet, so choosing another sheet resets them.
      const options = changes.sheet ? changes : { ...draft.options, ...changes };
      void submitDraft({ ...draft, options, commit: false });
    },
    commitImport: () => draft && submitDraft({ ...draft, commit: true }),
    retryRequest: () => draft && submitDraft(draft),
    clearDraft: () => setDraft(undefined),
  };
}
