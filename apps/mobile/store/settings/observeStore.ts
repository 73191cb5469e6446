import type { AppStore, RootState } from "..";

/** Calls `onChange` immediately and whenever the result of `select` changes. Returns the unsubscribe function. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = select(store.getState());
  onChange(previousValue);
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}
