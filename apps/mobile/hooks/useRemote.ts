import { useIsFocused } from "@react-navigation/native";
import type { CallInput, CallName, CallReply } from "@rollaway/contracts";
import { useEffect, useReducer, useState } from "react";
import { fetchAndCacheReply, isDenial, readCachedReply } from "../store/replies";
import { selectCache, selectIsOffline } from "../store/selectors";
import { useAppDispatch, useAppSelector } from "./useStore";

export interface Remote<Reply> {
  /** The latest reply, or the one kept from an earlier visit. */
  data?: Reply;
  /** Why the latest read failed. It can be set beside `data`. */
  error?: unknown;
  retry(): void;
}

/** Reads what sync doesn't carry, and again whenever the academy changes while the screen shows. Pass null to skip. */
export function useRemote<Name extends CallName>(name: Name, input: CallInput<Name> | null): Remote<CallReply<Name>> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const request = JSON.stringify(input);
  const freshness = useAppSelector((state) => isFocused && `${selectCache(state)?.cursor} ${selectIsOffline(state)}`);
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ request: string; data?: CallReply<Name>; error?: unknown }>();

  // biome-ignore lint/correctness/useExhaustiveDependencies: a retry is a reason to read again
  useEffect(() => {
    const parsed: CallInput<Name> | null = JSON.parse(request);
    if (!parsed || !freshness) return;
    let isCurrent = true;
    const show = (next: (data?: CallReply<Name>) => Omit<NonNullable<typeof result>, "request">): void => {
      if (isCurrent) setResult((shown) => ({ request, ...next(shown?.request === request ? shown.data : undefined) }));
    };
    const kept = dispatch(readCachedReply(name, parsed)).then((reply) => show((data) => ({ data: data ?? reply })));
    void Promise.allSettled([dispatch(fetchAndCacheReply(name, parsed)), kept]).then(([read]) => {
      if (read.status === "fulfilled") show(() => ({ data: read.value }));
      else show((data) => ({ data: isDenial(read.reason) ? undefined : data, error: read.reason }));
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, name, request, freshness, tries]);

  return result?.request === request ? { data: result.data, error: result.error, retry } : { retry };
}
