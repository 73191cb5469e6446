import type { CallName, ErrorCode, endpoints, ParsedInput } from "@rollaway/contracts";

export const QUEUE_FORMAT = 1;

export interface Refusal {
  code: ErrorCode;
  message: string;
}

/** One write, waiting to be replayed as an ordinary API call. */
export interface QueueItem<Name extends CallName = CallName> {
  format: typeof QUEUE_FORMAT;
  /** Also the call's idempotency key. */
  id: string;
  /** Items replay in the order of this number. */
  place: number;
  memberId: string;
  name: Name;
  input: ParsedInput<(typeof endpoints)[Name]>;
  madeAt: string;
  /** Set on items in "Not saved". */
  refusal?: Refusal;
}

export type RefusedItem = QueueItem & { refusal: Refusal };

export function isCall<Name extends CallName>(item: QueueItem, name: Name): item is QueueItem & QueueItem<Name> {
  return item.name === name;
}

/** The client-made id of what the item creates. */
export function createdId({ input }: Pick<QueueItem, "input">): string | undefined {
  return (input as { body?: { id?: string } }).body?.id;
}

/** Those of `candidates`, taken in order, that name something made by `roots` or by another dependent. */
export function dependentsOf<Item extends QueueItem>(roots: readonly QueueItem[], candidates: readonly Item[]): Item[] {
  const rootIds = new Set(roots.map((item) => item.id));
  const madeIds = roots.flatMap((item) => createdId(item) ?? []);
  if (madeIds.length === 0) return [];
  return candidates.filter((item) => {
    const text = JSON.stringify(item.input);
    if (rootIds.has(item.id) || !madeIds.some((id) => text.includes(id))) return false;
    const made = createdId(item);
    if (made) madeIds.push(made);
    return true;
  });
}
