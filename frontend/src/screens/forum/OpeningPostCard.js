import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteThreadMutation } from '../../api/forum';
import SteadyCard from '../../components/lists/SteadyCard';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Heading from '../../components/ui/Heading';
import Tags from '../../components/ui/Tags';
import Text from '../../components/ui/Text';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import useShareActions from '../../hooks/useShareActions';
import { dotted, languageName } from '../../utils/names';
import PostBody from './PostBody';
import PostHeading from './PostHeading';
import ThreadActions from './ThreadActions';

function Question({ fetchClipLink, ...thread }) {
  const { t } = useTranslation();
  const exit = useExit();
  const navigation = useNavigation();
  const [deleteThread] = useDeleteThreadMutation();
  const { id, title, language, level, topic, tags } = thread;
  const share = useShareActions({ kind: 'thread', id, title, isShareable: !thread.hidden });

  async function remove() {
    await deleteThread({ id }).unwrap();
    exit.goBack();
  }

  return (
    <>
      <PostHeading
        kind="thread"
        post={thread}
        share={share}
        onEdit={() => navigation.navigate('EditThread', { id })}
        onDelete={remove}
      />
      <Column gap="xs">
        <Heading variant="header" selectable>
          {title}
        </Heading>
        <Text variant="meta" tone="secondary">
          {dotted(
            languageName(language),
            level && t(`levels.${level}`),
            t(`forum.topics.${topic}`),
          )}
        </Text>
      </Column>
      {thread.solved && <Badge tone="success" icon="checkmark-circle" label={t('forum.solved')} />}
      <PostBody post={thread} fetchClipLink={fetchClipLink} />
      <Tags labels={tags} />
    </>
  );
}

export default function OpeningPostCard({ thread, fetchClipLink }) {
  const { t } = useTranslation();
  const isMine = useMember().id === thread.authorId;
  // What a tap changes is set apart, so that the rest is not drawn again for it.
  const { upvotes, upvoted, following, ...question } = thread;
  return (
    <Card role="article">
      <SteadyCard>
        <Question {...question} fetchClipLink={fetchClipLink} />
      </SteadyCard>
      {upvotes > 0 && <Text tone="secondary">{t('forum.upvotes', { count: upvotes })}</Text>}
      {!isMine && <ThreadActions thread={thread} />}
    </Card>
  );
}
