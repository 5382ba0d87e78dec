import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FootBar from '../../components/ui/FootBar';
import Icon from '../../components/ui/Icon';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { themedStyles } from '../../context/ThemeContext';
import useMember from '../../hooks/useMember';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { ResolvedCards } from './cards/ResolvedCards';
import Composer from './Composer';
import MessageList from './MessageList';
import TypingLine from './TypingLine';
import useConversation from './useConversation';
import useMessageDraft from './useMessageDraft';
import useReading from './useReading';

function useReasonToOnlyRead(conversation) {
  const { t } = useTranslation();
  if (useMember().status === 'suspended') return t('errors.suspended');
  if (!conversation?.locked) return undefined;
  return t(`chat.readOnly.${conversation.partner ? conversation.context : 'deleted'}`);
}

function ReadOnlyNotice({ conversationId, reason }) {
  const { t } = useTranslation();
  const [{ text }] = useMessageDraft(conversationId);
  return (
    <>
      <Notice icon="lock-closed-outline" message={reason} />
      {Boolean(text) && (
        <Text selectable tone="secondary" numberOfLines={4}>
          {t('chat.draft', { text })}
        </Text>
      )}
    </>
  );
}

export default function ConversationPane({ id }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const history = useReading(id);
  const conversation = useConversation(id);
  const reason = useReasonToOnlyRead(conversation);
  return (
    <>
      {conversation?.title && (
        <Touchable
          role="link"
          onPress={() =>
            navigation.navigate('Application', { id: conversation.applicationId }, { pop: true })
          }
          style={styles.job}
        >
          <Icon name="briefcase-outline" size={16} tone="primary" />
          <Text numberOfLines={2} style={styles.jobTitle}>
            {t('chat.aboutJob', { title: conversation.title })}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
      <ResolvedCards messages={history.messages}>
        <MessageList conversationId={id} history={history} />
      </ResolvedCards>
      <TypingLine conversationId={id} partner={conversation?.partner} />
      {history.error?.status !== 404 && (
        <FootBar style={styles.foot}>
          {reason ? (
            <ReadOnlyNotice conversationId={id} reason={reason} />
          ) : (
            <Composer conversationId={id} />
          )}
        </FootBar>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  job: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.tint,
  },
  jobTitle: { flex: 1 },
  foot: { padding: space.s },
}));
