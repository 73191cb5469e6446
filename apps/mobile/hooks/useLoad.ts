import { useEffect, useEffectEvent, useReducer, useState } from "react";
import type { Remote } from "./useRemote";
import { useAppSelector } from "./useStore";

/** Loads something that doesn't change, once for each `key`. A failure is tried again when the connection returns. */
export function useLoad<Data>(
  key: string | null,
  load: (key: string, isRetry: boolean) => Promise<Data>,
): Remote<Data> {
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ key: string; data?: Data; error?: unknown }>();
  const isOnline = useAppSelector((state) => state.syncStatus.connection === "online");
  const start = useEffectEvent(load);
  const retryFailure = useEffectEvent(() => result?.error !== undefined && retry());

  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    start(key, tries > 0).then(
      (data) => isCurrent && setResult({ key, data }),
      (error: unknown) => isCurrent && setResult((last) => ({ ...(last?.key === key && last), key, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, tries]);

  useEffect(() => {
    if (isOnline) retryFailure();
  }, [isOnline]);

  return result?.key === key ? { data: result.data, error: result.error, retry } : { retry };
}
