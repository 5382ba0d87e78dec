import { useSharedObject } from './sharedObject';

/** The last `player`. */
export const display = {};

export const VideoView = 'VideoView';

export const useVideoPlayer = (source) =>
  useSharedObject((player) => {
    display.player = player;
    return {
      source,
      status: 'loading',
      currentTime: 0,
      availableVideoTracks: [],
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      replaceAsync: async (next) => void Object.assign(player, { source: next, currentTime: 0 }),
      become(status, details) {
        Object.assign(player, { status, ...details });
        player.emit('statusChange', { status });
      },
    };
  });
