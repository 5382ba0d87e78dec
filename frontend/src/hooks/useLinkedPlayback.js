import { useRef } from 'react';
import useServerLink from './useServerLink';

const PROGRESS_SECONDS = 1;

/**
 * Carries any player past an expired link or a dropped connection. Tell it when the player has
 * `failed(position)`: it calls `load` with a new link or, when that cannot help, `onGiveUp`.
 * Tell it when the player is `ready()`: it gives the position to go to, if there is one.
 */
export default function useLinkedPlayback({ url, startAt, fetchLink, load, onGiveUp }) {
  const toServer = useServerLink();
  const { current: playback } = useRef({ url, resumeAt: startAt, failedAt: -Infinity });

  function ready() {
    const { resumeAt } = playback;
    Object.assign(playback, { resumeAt: undefined, hasOpened: true });
    return resumeAt;
  }

  async function failed(playerPosition) {
    const position = playback.resumeAt ?? playerPosition;
    const hasMoved =
      playback.hasOpened && Math.abs(position - playback.failedAt) > PROGRESS_SECONDS;
    try {
      const renewed = toServer(await fetchLink());
      if (renewed === playback.url && !hasMoved)
        return onGiveUp(
          { code: playback.hasOpened ? 'playback_stopped' : 'cannot_play' },
          position,
        );
      Object.assign(playback, { url: renewed, resumeAt: position, failedAt: position });
      await load(renewed);
    } catch (error) {
      onGiveUp(error, position);
    }
  }

  return { ready, failed };
}
