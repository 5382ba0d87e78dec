import { useTranslation } from 'react-i18next';
import FootBar from '../../components/ui/FootBar';
import Icon from '../../components/ui/Icon';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import useMember from '../../hooks/useMember';
import { space } from '../../styles/tokens';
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
  const history = useReading(id);
  const conversation = useConversation(id);
  const reason = useReasonToOnlyRead(conversation);
  return (
    <>
      {conversation?.title && (
        <Row style={styles.job}>
          <Icon name="briefcase-outline" size={16} tone="primary" />
          <Text numberOfLines={2}>{t('chat.aboutJob', { title: conversation.title })}</Text>
        </Row>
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
  job: { paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colors.tint },
  foot: { padding: space.s },
}));
