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

/** A bubble and what stands around it. */
export default memo(function MessageRow({ message, mark, refused, startsDay }) {
  useTranslation();
  return (
    <View style={[styles.row, mark && styles.mine]}>
      {startsDay && (
        <Text variant="metaStrong" tone="secondary" style={styles.day}>
          {dayName(message.sentAt)}
        </Text>
      )}
      <View style={[styles.line, mark && styles.myLine]}>
        <Bubble message={message} mark={refused ? 'failed' : mark} />
        <MessageMenu message={message} isMine={Boolean(mark)} />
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
});
