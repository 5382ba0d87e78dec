import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import { formatClipTime } from '../../utils/clipTime';
import Text from '../ui/Text';

const KNOB = 12;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** Moves through a clip by touch, arrow key or screen reader. Times are in seconds. */
export default function SeekBar({ position, duration, onSeek }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bar = useRef({ left: 0, width: 1 });
  const [dragged, setDragged] = useState();
  const within = (seconds) => Math.min(Math.max(seconds, 0), duration);
  const under = ({ nativeEvent }) =>
    within(((nativeEvent.pageX - bar.current.left) / bar.current.width) * duration);
  const reached = within(dragged ?? position);
  const share = `${duration ? (reached / duration) * 100 : 0}%`;
  const times = { reached: formatClipTime(reached), whole: formatClipTime(Math.max(duration, 1)) };

  function grab(event) {
    bar.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragged(under(event));
  }

  function release(event) {
    onSeek(under(event));
    setDragged(undefined);
  }

  function step(event, name) {
    if (!STEPS[name]) return;
    event.preventDefault();
    onSeek(within(position + STEPS[name] * Math.max(1, duration / 20)));
  }

  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(duration)}
      aria-valuenow={Math.floor(reached)}
      aria-valuetext={t('voice.reached', times)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => step(event, event.nativeEvent.actionName)}
      onKeyDown={(event) => step(event, event.key)}
      onLayout={({ nativeEvent }) => (bar.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => duration > 0}
      onResponderGrant={grab}
      onResponderMove={(event) => setDragged(under(event))}
      onResponderRelease={release}
      onResponderTerminate={() => setDragged(undefined)}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: share }]} />
        <View style={[styles.knob, { left: share }]} />
      </View>
      <Text variant="meta" tone="secondary" style={styles.times}>
        {duration ? `${times.reached} / ${times.whole}` : times.reached}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: KNOB / 2,
    marginStart: KNOB / 2,
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  played: { height: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  times: { fontVariant: ['tabular-nums'], userSelect: 'none' },
}));
