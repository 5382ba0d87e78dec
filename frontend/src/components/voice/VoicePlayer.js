import { useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import useServerLink from '../../hooks/useServerLink';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import { describeError } from '../../utils/describeError';
import DownloadButton from '../files/DownloadButton';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import SeekBar from './SeekBar';
import Sound from './Sound';
import useSoundTurn from './useSoundTurn';

const SLOW_RATE = 0.75;
const UNPLAYABLE = ['cannot_play', 'playback_stopped'];

const merged = (state, changes) => ({ ...state, ...changes });

/**
 * Loads nothing until it is played. A clip has a `url`, and `fetchLink` gives a new one; or it is
 * still on this device, and has a `uri`.
 */
export default function VoicePlayer({ clip, fetchLink, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const toServer = useServerLink();
  const sound = useRef();
  const [playback, change] = useReducer(merged, { position: 0, duration: 0, isSlow: false });
  const { isOpen, isPlaying, isWaiting, isSlow, position, error } = playback;
  const close = (reason) => change({ isOpen: false, isPlaying: false, error: reason });
  const takeTurn = useSoundTurn(() => close(error));
  const isUnplayable = UNPLAYABLE.includes(error?.code);

  function play() {
    takeTurn();
    change({ isOpen: true, isPlaying: true, isWaiting: !isOpen, error: undefined });
  }

  function seek(seconds) {
    sound.current?.seekTo(seconds, 0, 0);
    change({ position: seconds });
  }

  return (
    <Column role="group" aria-label={t('voice.clip')} style={[styles.player, style]}>
      <Row>
        <Touchable
          label={t(isPlaying ? 'voice.pause' : 'voice.play')}
          onPress={isPlaying ? () => change({ isPlaying: false }) : play}
          style={styles.play}
        >
          {isPlaying && isWaiting ? (
            <ActivityIndicator color={colors.onPrimary} aria-hidden />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} tone="onPrimary" />
          )}
        </Touchable>
        <SeekBar
          position={position}
          duration={clip.durationMs ? clip.durationMs / 1000 : playback.duration}
          onSeek={seek}
        />
        <Touchable
          role="switch"
          label={t('voice.playSlowly')}
          aria-checked={isSlow}
          onPress={() => change({ isSlow: !isSlow })}
        >
          <Pill label={t('voice.slow')} selected={isSlow} />
        </Touchable>
      </Row>
      {error && (
        <Text role="alert">{isUnplayable ? t('voice.cannotPlay') : describeError(error)}</Text>
      )}
      {isUnplayable && clip.url && (
        <DownloadButton file={clip} fetchLink={fetchLink} variant="outline" size="small" />
      )}
      {isOpen && (
        <Sound
          ref={sound}
          url={clip.uri ?? toServer(clip.url)}
          startAt={position}
          rate={isSlow ? SLOW_RATE : 1}
          isPlaying={isPlaying}
          fetchLink={fetchLink}
          onChange={change}
          onGiveUp={close}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  player: { padding: space.s, borderRadius: radius.control, backgroundColor: colors.tint },
  play: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
