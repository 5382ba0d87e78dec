import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation } from '../../../api/library';
import HiddenLabel from '../../../components/moderation/HiddenLabel';
import PersonLink from '../../../components/profile/PersonLink';
import Badge from '../../../components/ui/Badge';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { dotted } from '../../../utils/names';
import { timeAgo } from '../../../utils/time';
import ContentMenu from '../ContentMenu';
import CommentSheet from './CommentSheet';

export default function CommentCard({ comment }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const [deleteComment] = useDeleteCommentMutation();
  return (
    <Card>
      <Row>
        <PersonLink
          person={comment.author}
          detail={dotted(timeAgo(comment.createdAt), comment.editedAt && t('forum.edited'))}
        />
        <ContentMenu
          kind="comment"
          id={comment.id}
          authorId={comment.authorId}
          label={t('comments.actions')}
          onEdit={() => setEditing(true)}
          onDelete={() => deleteComment(comment).unwrap()}
        />
      </Row>
      {comment.hidden && <HiddenLabel explained />}
      {comment.taught && <Badge tone="success" icon="checkmark" label={t('comments.taught')} />}
      <Text variant="reading" selectable>
        {comment.text}
      </Text>
      {editing && <CommentSheet comment={comment} onClose={() => setEditing(false)} />}
    </Card>
  );
}
