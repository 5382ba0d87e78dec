import { useTranslation } from 'react-i18next';
import { useFollowThreadMutation, useSetUpvoteMutation } from '../../api/forum';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import useQuickWrite from '../../hooks/useQuickWrite';
import useWriteBlock from '../../hooks/useWriteBlock';

/** Not for the author, who cannot vote and hears of replies anyway. */
export default function ThreadActions({ thread: { id, upvoted, following } }) {
  const { t } = useTranslation();
  const block = useWriteBlock();
  const [setUpvote] = useQuickWrite(useSetUpvoteMutation());
  const [follow] = useQuickWrite(useFollowThreadMutation());
  return (
    <Row wrap>
      <Button
        title={t(upvoted ? 'forum.upvoted' : 'forum.upvote')}
        icon={upvoted ? 'arrow-up-circle' : 'arrow-up-circle-outline'}
        variant={upvoted ? 'primary' : 'tinted'}
        size="small"
        disabled={block}
        onPress={() => setUpvote({ id, upvoted: !upvoted })}
      />
      <Button
        title={t(following ? 'forum.following' : 'forum.follow')}
        icon={following ? 'notifications' : 'notifications-outline'}
        variant="tinted"
        size="small"
        disabled={block}
        onPress={() => follow({ id, following: !following })}
      />
    </Row>
  );
}
