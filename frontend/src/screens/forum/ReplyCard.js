import { memo } from 'react';
import { useDeleteReplyMutation } from '../../api/forum';
import RichText from '../../components/editor/RichText';
import Card from '../../components/ui/Card';
import PostHeading from './PostHeading';

export default memo(function ReplyCard({ reply, marked, onEdit, ...props }) {
  const [deleteReply] = useDeleteReplyMutation();
  return (
    <Card role="article" tinted={marked} aria-current={marked} {...props}>
      <PostHeading
        kind="reply"
        post={reply}
        onEdit={() => onEdit(reply)}
        onDelete={() => deleteReply(reply).unwrap()}
      />
      <RichText html={reply.bodyHtml} />
    </Card>
  );
});
