import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import useLinkedPlayback from '../../hooks/useLinkedPlayback';
import { LETTERBOX } from '../../styles/tokens';
import { lacksPicture } from './lacksPicture';

// In a browser, drawing the view again after its source was replaced would restart the video.
const SteadyView = memo(function SteadyView(props) {
  return (
    <VideoView
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={styles.screen}
      {...props}
    />
  );
});

export default function Player(props) {
  const navigation = useNavigation();
  const player = useVideoPlayer(props.url);
  const view = useRef();
  const isPaused = useRef(false);
  const playback = useLinkedPlayback({ ...props, load: (url) => player.replaceAsync(url) });

  function start() {
    if (lacksPicture(player, view.current)) return props.onGiveUp({ code: 'cannot_play' });
    const position = playback.ready();
    if (position === undefined) return;
    if (position > 0) player.currentTime = position;
    if (isPaused.current || !navigation.isFocused()) player.pause();
    else player.play();
  }

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') start();
    if (status === 'error') playback.failed(player.currentTime);
  });
  // Playing also stops while the player waits or fails, which is not the member's doing.
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (player.status === 'readyToPlay') isPaused.current = !isPlaying;
  });
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  return <SteadyView ref={view} player={player} />;
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', width: '100%', height: '100%', backgroundColor: LETTERBOX },
});
