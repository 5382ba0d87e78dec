import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PersonLink from '../../components/profile/PersonLink';
import EmptyState from '../../components/ui/EmptyState';
import Row from '../../components/ui/Row';
import { themedStyles } from '../../context/ThemeContext';
import { mayLeave } from '../../hooks/useLeavingQuestion';
import { space } from '../../styles/tokens';
import ConversationList from './ConversationList';
import ConversationMenu from './ConversationMenu';
import ConversationPane from './ConversationPane';
import useConversation from './useConversation';

/** The list and the conversation that the route's `id` names, for a wide screen. */
export default function SideBySide() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openId = useRoute().params?.id;
  const conversation = useConversation(openId);

  async function open(id) {
    if (id !== openId && (await mayLeave(navigation))) navigation.setParams({ id });
  }

  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <ConversationList openId={openId} onOpen={open} />
      </View>
      <View style={styles.open}>
        {conversation && (
          <Row style={styles.heading}>
            <PersonLink person={conversation.partner} />
            {conversation.partner && <ConversationMenu partner={conversation.partner} />}
          </Row>
        )}
        {openId ? (
          <ConversationPane key={openId} id={openId} />
        ) : (
          <EmptyState icon="mail-open-outline" message={t('chat.choose')} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: '38%',
    minWidth: 300,
    maxWidth: 400,
    borderEndWidth: 1,
    borderColor: colors.hairline,
  },
  open: { flex: 1 },
  heading: {
    paddingStart: space.m,
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
