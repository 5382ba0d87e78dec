import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteThreadMutation } from '../../api/forum';
import RichText from '../../components/editor/RichText';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { dotted, languageName } from '../../utils/names';
import PostHeading from './PostHeading';
import UpvoteButton from './UpvoteButton';

export default function OpeningPostCard({ thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteThread] = useDeleteThreadMutation();
  const { id, language, level, topic, tags } = thread;

  async function remove() {
    await deleteThread({ id }).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Card role="article">
      <PostHeading
        kind="thread"
        post={thread}
        onEdit={() => navigation.navigate('EditThread', { id })}
        onDelete={remove}
      />
      <Column gap="xs">
        <Text variant="header" role="heading" aria-level={2} selectable>
          {thread.title}
        </Text>
        <Text variant="meta" tone="secondary">
          {dotted(
            languageName(language),
            level && t(`levels.${level}`),
            t(`forum.topics.${topic}`),
          )}
        </Text>
      </Column>
      <RichText html={thread.bodyHtml} />
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
      <UpvoteButton thread={thread} />
    </Card>
  );
}
