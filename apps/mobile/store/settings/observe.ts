import type { AppStore, RootState } from "..";

/** Calls `onChange` now, and whenever the selected value changes, until the returned function is called. */
export function observe<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let seen = select(store.getState());
  onChange(seen);
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === seen) return;
    seen = value;
    onChange(value);
  });
}
