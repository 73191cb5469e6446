import {
  ApiError,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  MAX_IMPORT_BYTES,
} from "@rollaway/contracts";
import { useRef, useState } from "react";
import type { PickedFile } from "../services/device/documents";
import { call, writeNow } from "../store/calls";
import { useAction } from "./useAction";
import { useServices } from "./useServices";
import { useAppDispatch } from "./useStore";

/** Room to send the largest file over a slow connection. */
const TIMEOUT_MS = 120_000;

export interface ImportDraft {
  file: PickedFile;
  options: ImportOptions;
  commit: boolean;
  busy?: boolean;
  /** The last one stays on screen while the next is on its way. */
  preview?: ImportPreview;
  error?: unknown;
}

export interface ImportFlow {
  draft?: ImportDraft;
  pickFile(): Promise<void>;
  adjust(options: ImportOptions): void;
  save(): void;
  retry(): void;
  reset(): void;
}

/** The file is sent again with each change, so the server keeps nothing until it is saved. */
export function useImport(kind: ImportKind): ImportFlow {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const { run } = useAction();
  const [draft, setDraft] = useState<ImportDraft>();
  const latest = useRef<ImportDraft>(undefined);

  async function request({ file: { bytes }, options, commit }: ImportDraft): Promise<ImportPreview> {
    if (!bytes) throw new ApiError("too_large", "This file is over 5 MB. Split it, and import each part.");
    const input = { params: { kind }, query: { ...options, commit: String(commit) } };
    return (await dispatch((commit ? writeNow : call)("importSheet", input, { bytes, timeoutMs: TIMEOUT_MS }))).item;
  }

  async function send(next: ImportDraft | undefined): Promise<void> {
    const sent = next && { ...next, busy: true, error: undefined };
    latest.current = sent;
    setDraft(sent);
    if (!sent) return;
    const reply = await request(sent).then(
      (preview) => ({ preview }),
      (error: unknown) => ({ error }),
    );
    if (latest.current === sent) setDraft({ ...sent, ...reply, busy: false });
  }

  return {
    draft,
    pickFile: () =>
      run(async () => {
        const file = await documents.pickSpreadsheet(MAX_IMPORT_BYTES);
        if (file) await send({ file, options: {}, commit: false });
      }),
    // What was said of one sheet's columns and dates doesn't hold for another's.
    adjust: (options) =>
      send(draft && { ...draft, commit: false, options: options.sheet ? options : { ...draft.options, ...options } }),
    save: () => send(draft && { ...draft, commit: true }),
    retry: () => send(draft),
    reset: () => send(undefined),
  };
}
