import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HiddenLabel from '../../components/moderation/HiddenLabel';
import Text from '../../components/ui/Text';
import { space } from '../../styles/tokens';
import Bubble from './Bubble';
import MessageMenu from './MessageMenu';
import { dayName } from './moments';
import RefusedActions from './RefusedActions';

/** A bubble and what stands around it. Its menu shows once it is touched, pointed at or focused. */
export default memo(function MessageRow({ message, mark, refused, startsDay, isChosen, onChoose }) {
  useTranslation();
  const choose = () => onChoose(message.id);
  return (
    <View style={[styles.row, mark && styles.mine]}>
      {startsDay && (
        <Text variant="metaStrong" tone="secondary" style={styles.day}>
          {dayName(message.sentAt)}
        </Text>
      )}
      <View
        style={[styles.line, mark && styles.myLine]}
        onTouchEnd={choose}
        onMouseEnter={choose}
        onFocus={choose}
      >
        <Bubble message={message} mark={refused ? 'failed' : mark} />
        <View style={!isChosen && styles.tucked}>
          <MessageMenu message={message} isMine={Boolean(mark)} />
        </View>
      </View>
      {message.hidden && <HiddenLabel />}
      {refused && <RefusedActions entry={refused} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.xs },
  mine: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingVertical: space.s },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  myLine: { flexDirection: 'row-reverse' },
  tucked: { opacity: 0 },
});
