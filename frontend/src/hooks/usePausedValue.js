import { useEffect, useState } from 'react';

/** The value as it last stood still, so that typing sends one request and not one a letter. */
export default function usePausedValue(value, pauseMs) {
  const [paused, setPaused] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return paused;
}
