import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteReplyMutation } from '../../api/forum';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import { themedStyles } from '../../context/ThemeContext';
import PostBody from './PostBody';
import PostHeading from './PostHeading';
import ReplyActions from './ReplyActions';

export default memo(function ReplyCard({
  reply,
  marked,
  isAsker,
  onEdit,
  fetchClipLink,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [deleteReply] = useDeleteReplyMutation();
  return (
    <Card
      role="article"
      tinted={marked && !reply.isAnswer}
      aria-current={marked}
      style={reply.isAnswer && styles.answer}
      {...props}
    >
      {reply.isAnswer && (
        <Badge tone="success" icon="checkmark-circle" label={t('forum.bestAnswer')} />
      )}
      <PostHeading
        kind="reply"
        post={reply}
        onEdit={() => onEdit(reply)}
        onDelete={() => deleteReply(reply).unwrap()}
      />
      <PostBody post={reply} fetchClipLink={fetchClipLink} />
      <ReplyActions reply={reply} isAsker={isAsker} />
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  answer: { borderWidth: 2, borderColor: colors.success },
}));
