import { useEffect, useReducer } from 'react';

// A longer delay overflows, and the timer fires at once.
const LONGEST_DELAY_MS = 2 ** 31 - 1;

/** Draws the screen again as each of these instants passes. They are in order, or undefined. */
export default function useRedrawAt(...instants) {
  const [drawings, redraw] = useReducer((count) => count + 1, 0);
  const next = instants.find((instant) => Date.parse(instant) > Date.now());
  useEffect(() => {
    if (!next) return undefined;
    const timer = setTimeout(redraw, Math.min(Date.parse(next) - Date.now(), LONGEST_DELAY_MS));
    return () => clearTimeout(timer);
  }, [next, drawings]);
}
