import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChooseAnswerMutation, useSetReplyUpvoteMutation } from '../../api/forum';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import useQuickWrite from '../../hooks/useQuickWrite';
import useWriteBlock from '../../hooks/useWriteBlock';
import { space } from '../../styles/tokens';

export default function ReplyActions({ reply, isAsker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, threadId, upvotes, upvoted, isAnswer } = reply;
  const isMine = useMember().id === reply.authorId;
  const quiet = { variant: 'plain', size: 'small', disabled: useWriteBlock() };
  const [setUpvote] = useQuickWrite(useSetReplyUpvoteMutation());
  const [choose, { isLoading: isChoosing }] = useQuickWrite(useChooseAnswerMutation());
  const mayChoose = isAsker && !reply.hidden;
  const count = t('forum.upvotes', { count: upvotes });

  async function toggleAnswer() {
    await choose({ id: threadId, replyId: isAnswer ? null : id });
    // The reply has moved, and the list goes with it.
    navigation.setParams({ replyId: id });
  }

  if (isMine && upvotes === 0 && !mayChoose) return null;
  return (
    <Row wrap spread gap="xs" style={styles.actions}>
      {isMine ? (
        <Text tone="secondary" style={styles.count}>
          {upvotes > 0 && count}
        </Text>
      ) : (
        <Button
          {...quiet}
          title={upvotes > 0 ? String(upvotes) : t('forum.upvote')}
          label={`${t('forum.upvoteReply')}, ${count}`}
          icon={upvoted ? 'arrow-up-circle' : 'arrow-up-circle-outline'}
          aria-pressed={upvoted}
          accessibilityState={{ selected: upvoted }}
          onPress={() => setUpvote({ id, threadId, upvoted: !upvoted })}
        />
      )}
      {mayChoose && (
        <Button
          {...quiet}
          title={t(isAnswer ? 'forum.unmarkAnswer' : 'forum.markAnswer')}
          icon={isAnswer ? 'close-circle-outline' : 'checkmark-circle-outline'}
          loading={isChoosing}
          onPress={toggleAnswer}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -space.m, marginBottom: -space.s },
  count: { paddingHorizontal: space.m, paddingVertical: space.s },
});
