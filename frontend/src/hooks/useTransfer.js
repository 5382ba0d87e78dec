import { useEffect, useRef, useState } from 'react';

/**
 * One file on its way. `run` hands `{ signal, onProgress }` to the work, and `progress` goes from
 * 0 to 1 while it lasts. Leaving the screen cancels it.
 */
export default function useTransfer() {
  const [progress, setProgress] = useState();
  const current = useRef();
  useEffect(() => () => current.current?.abort(), []);

  async function run(work) {
    const transfer = (current.current = new AbortController());
    const onProgress = (share) =>
      current.current === transfer && setProgress(Math.floor(Math.min(share, 1) * 100) / 100);
    onProgress(0);
    try {
      return await work({ signal: transfer.signal, onProgress });
    } finally {
      current.current = undefined;
      setProgress(undefined);
    }
  }

  return {
    run,
    progress,
    isActive: progress !== undefined,
    cancel: () => current.current?.abort(),
  };
}
