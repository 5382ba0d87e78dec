import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation } from '../../../api/library';
import ContentMenu from '../../../components/modals/ContentMenu';
import Byline from '../../../components/profile/Byline';
import Badge from '../../../components/ui/Badge';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import { whenWritten } from '../../../utils/time';
import CommentSheet from './CommentSheet';

export default function CommentCard({ comment }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const [deleteComment] = useDeleteCommentMutation();
  return (
    <Card>
      <Byline person={comment.author} detail={whenWritten(comment)} hidden={comment.hidden}>
        <ContentMenu
          kind="comment"
          id={comment.id}
          authorId={comment.authorId}
          label={t('comments.actions')}
          deleting="library.deleting.comment"
          onEdit={() => setEditing(true)}
          onDelete={() => deleteComment(comment).unwrap()}
        />
      </Byline>
      {comment.taught && <Badge tone="success" icon="checkmark" label={t('comments.taught')} />}
      <Text variant="reading" selectable>
        {comment.text}
      </Text>
      {editing && <CommentSheet comment={comment} onClose={() => setEditing(false)} />}
    </Card>
  );
}
