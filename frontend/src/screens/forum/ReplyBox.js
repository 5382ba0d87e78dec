import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../components/ui/Avatar';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { themedStyles } from '../../context/ThemeContext';
import useMember from '../../hooks/useMember';
import { radius, readableWidth, space, TOUCH_SIZE } from '../../styles/tokens';
import ReplyForm from './ReplyForm';

const draftOf = ({ id, threadId }) => (id ? `editReply:${id}` : `newReply:${threadId}`);

/**
 * The foot of a thread: a slim bar, or the form for `reply`, which is new while it has no id.
 * The editor is mounted only then, so reading a thread loads no WebView.
 */
export default function ReplyBox({
  threadId,
  takesReplies,
  reply,
  participants,
  onChange,
  onAdded,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { profile } = useMember();
  const blank = { threadId };
  const hasDraft = useSelector((state) => Boolean(state.drafts[draftOf(blank)]));

  // A reply begun before the thread was deleted or hidden can still be opened, to copy its words.
  if (!takesReplies && !reply && !hasDraft) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      bounces={false}
      style={styles.dock}
      contentContainerStyle={styles.content}
    >
      {reply ? (
        <ReplyForm
          key={draftOf(reply)}
          draft={draftOf(reply)}
          reply={reply}
          participants={participants}
          onAdded={onAdded}
          onClose={() => onChange(undefined)}
        />
      ) : (
        <Row style={styles.bar}>
          <Avatar person={profile} size={36} />
          <Touchable onPress={() => onChange(blank)} style={styles.prompt}>
            <Text variant="reading" tone={hasDraft ? 'text' : 'secondary'} numberOfLines={1}>
              {t(hasDraft ? 'forum.continueReply' : 'forum.writeReply')}
            </Text>
          </Touchable>
        </Row>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '100%',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { ...readableWidth, paddingHorizontal: space.m, paddingBottom: space.s },
  bar: { paddingTop: space.s },
  prompt: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
}));
