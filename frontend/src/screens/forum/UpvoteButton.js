import { useTranslation } from 'react-i18next';
import { useSetUpvoteMutation } from '../../api/forum';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import useQuickWrite from '../../hooks/useQuickWrite';
import useWriteBlock from '../../hooks/useWriteBlock';

/** The author, who cannot vote, sees only the count. */
export default function UpvoteButton({ thread: { id, authorId, upvotes, upvoted } }) {
  const { t } = useTranslation();
  const block = useWriteBlock();
  const isMine = useMember().id === authorId;
  const setUpvote = useQuickWrite(useSetUpvoteMutation());

  if (isMine && upvotes === 0) return null;
  return (
    <Row wrap gap="m">
      {!isMine && (
        <Button
          title={t(upvoted ? 'forum.upvoted' : 'forum.upvote')}
          icon={upvoted ? 'arrow-up-circle' : 'arrow-up-circle-outline'}
          variant={upvoted ? 'primary' : 'tinted'}
          size="small"
          disabled={block}
          onPress={() => setUpvote({ id, upvoted: !upvoted })}
        />
      )}
      {upvotes > 0 && <Text tone="secondary">{t('forum.upvotes', { count: upvotes })}</Text>}
    </Row>
  );
}
