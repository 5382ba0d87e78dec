/** Calls `react` now and whenever the selected value changes. Gives a function that stops it. */
export function watch(store, select, react) {
  let current = select(store.getState());
  react(current);
  return store.subscribe(() => {
    const next = select(store.getState());
    if (next === current) return;
    current = next;
    react(next);
  });
}
