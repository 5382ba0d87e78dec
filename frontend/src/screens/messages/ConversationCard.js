import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import CountBadge from '../../components/ui/CountBadge';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import useRoomForText from '../../hooks/useRoomForText';
import { selectOutbox } from '../../store/chat/slice';
import { space } from '../../styles/tokens';
import { personName } from '../../utils/names';
import { shortMoment } from './moments';
import { summaryOf } from './summary';
import useMessageDraft from './useMessageDraft';

/** What the member has yet to send matters more than what was last said. */
function useLastLine({ id, lastMessage, partner, locked, unreadCount }) {
  const { t } = useTranslation();
  const [draft] = useMessageDraft(id);
  const unsent = useSelector((state) =>
    selectOutbox(state).findLast(({ conversationId }) => conversationId === id),
  );

  if (unsent) {
    const text = summaryOf({ ...unsent, ...unsent.preview });
    return unsent.refusal
      ? { line: t('chat.refused', { text }), tone: 'danger' }
      : { line: t('chat.queued', { text }) };
  }
  if (summaryOf(draft) && unreadCount === 0)
    return { line: t('chat.draft', { text: summaryOf(draft) }), tone: 'warning' };
  if (!lastMessage) return { line: locked ? t('chat.noMessages') : t('chat.sayHello') };
  const text = summaryOf(lastMessage);
  return { line: lastMessage.senderId === partner?.userId ? text : t('chat.fromYou', { text }) };
}

export default function ConversationCard({ conversation, isOpen, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { partner, title, unreadCount, lastMessageAt } = conversation;
  const isUnread = unreadCount > 0;
  const { line, tone = isUnread ? 'text' : 'secondary' } = useLastLine(conversation);
  const job = title && t('chat.aboutJob', { title });
  const moment = lastMessageAt && shortMoment(lastMessageAt);
  return (
    <Card onPress={onPress} aria-current={isOpen} style={[styles.card, isOpen && styles.open]}>
      <Avatar person={partner} />
      <View style={styles.words}>
        <Row wrap style={styles.heading}>
          <Text variant="title" numberOfLines={1} style={useRoomForText(100)}>
            {personName(partner)}
          </Text>
          <Text variant="meta" tone="secondary" style={styles.moment}>
            {moment}
          </Text>
        </Row>
        {job && (
          <Text variant="meta" tone="secondary" numberOfLines={1}>
            {job}
          </Text>
        )}
        <Row spread>
          <Text variant={isUnread ? 'label' : 'body'} tone={tone} numberOfLines={1}>
            {line}
          </Text>
          <CountBadge count={unreadCount} label={t('chat.unread', { count: unreadCount })} />
        </Row>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  open: { boxShadow: `0 0 0 2px ${colors.primary}` },
  words: { flex: 1 },
  heading: { rowGap: 0 },
  moment: { flexShrink: 0 },
}));
