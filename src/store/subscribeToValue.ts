import type { StoreApi } from "zustand/vanilla";

/** Calls `listener` whenever the value that `select` returns changes its identity. */
export function subscribeToValue<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
  listener: (value: Value) => void,
): void {
  store.subscribe((state, previousState) => {
    if (select(state) !== select(previousState)) {
      listener(select(state));
    }
  });
}
