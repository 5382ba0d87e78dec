import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted, languageName } from '../../utils/names';
import HiddenLabel from '../moderation/HiddenLabel';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import { SubjectLanguage } from '../ui/HanRuns';
import Icon from '../ui/Icon';
import Passage from '../ui/Passage';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CardFooter from './CardFooter';

export default function ThreadCard({ thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SubjectLanguage value={thread.language}>
      <Card onPress={() => navigation.navigate('Thread', { id: thread.id })}>
        {thread.hidden && <HiddenLabel />}
        <Row top>
          <Column grow gap="xs">
            <Text variant="title" numberOfLines={3}>
              {thread.title}
            </Text>
            <Text variant="meta" tone="secondary">
              {dotted(languageName(thread.language), t(`forum.topics.${thread.topic}`))}
            </Text>
          </Column>
          {thread.solved && (
            <Row role="img" aria-label={t('forum.solved')}>
              <Icon name="checkmark-circle" size={20} tone="success" />
            </Row>
          )}
          <Row gap="xs" role="img" aria-label={t('forum.replies', { count: thread.replyCount })}>
            <Icon inText name="chatbubble-outline" size={16} />
            <Text tone="secondary">{thread.replyCount}</Text>
          </Row>
        </Row>
        {thread.passage ? (
          <Passage passage={thread.passage} numberOfLines={3} />
        ) : (
          thread.excerpt !== '' && <Text numberOfLines={2}>{thread.excerpt}</Text>
        )}
        {(thread.tags.length > 0 || thread.hasPictures || thread.hasVoice) && (
          <Row wrap gap="xs">
            {thread.hasPictures && <Badge icon="image-outline" label={t('editor.tools.picture')} />}
            {thread.hasVoice && <Badge icon="mic-outline" label={t('voice.clip')} />}
            {thread.tags.slice(0, 3).map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </Row>
        )}
        <CardFooter person={thread.author} time={thread.lastActivityAt} />
      </Card>
    </SubjectLanguage>
  );
}
