import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import useLinkedPlayback from '../../hooks/useLinkedPlayback';

/** The loaded file behind a VoicePlayer. It draws nothing, and reports through `onChange`. */
export default function Sound({ ref, isPlaying, rate, onChange, ...source }) {
  // A list that is fetched again brings new links, which must not restart the clip.
  const [firstUrl] = useState(source.url);
  const [loads, setLoads] = useState(1);
  const player = useAudioPlayer(firstUrl, { updateInterval: 200 });
  const heard = useRef({ isSounding: false, isRecovering: false });
  const link = useLinkedPlayback({
    ...source,
    load(url) {
      // The member may have moved on while the link was being renewed.
      if (!ref.current) return;
      player.replace(url);
      setLoads((count) => count + 1);
    },
  });

  useImperativeHandle(ref, () => player, [player]);

  useEffect(() => {
    // Slowed speech must keep its pitch, or the tones of a tonal language change.
    player.shouldCorrectPitch = true;
    player.setPlaybackRate(rate, 'high');
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying, rate, loads]);

  // A browser reports one failure twice.
  async function recover() {
    if (heard.current.isRecovering) return;
    heard.current = { isSounding: false, isRecovering: true };
    await link.failed(player.currentTime);
    heard.current.isRecovering = false;
  }

  function rewind() {
    player.pause();
    player.seekTo(0);
    onChange({ isPlaying: false, position: 0 });
  }

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) return recover();
    if (!player.isLoaded) return;
    if (status.didJustFinish) return rewind();
    const resumeAt = link.ready();
    if (resumeAt > 0) return player.seekTo(resumeAt);
    const { currentTime: position, duration, isBuffering: isWaiting } = player;
    onChange({ position, duration, isWaiting });
    // A call or unplugged earphones pause it too.
    if (isWaiting || player.playing === heard.current.isSounding) return;
    heard.current.isSounding = player.playing;
    onChange({ isPlaying: player.playing });
  });

  return null;
}
