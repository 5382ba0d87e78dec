import { useTranslation } from 'react-i18next';
import { useRestoreContentMutation } from '../../api/moderation';
import WriteButton from '../../components/forms/WriteButton';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { dotted, personName } from '../../utils/names';
import { timeAgo } from '../../utils/time';
import QuotedContent from './QuotedContent';
import TargetHeading from './TargetHeading';

export default function HiddenCard({ item, fetchLink }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [restoreContent] = useRestoreContentMutation();
  const { member, moderator, content, createdAt } = item;

  async function restore() {
    await restoreContent(item).unwrap();
    toast(t('moderation.done.restore'));
  }

  return (
    <Card role="article">
      <TargetHeading person={member} target={item} parentId={content.parentId} />
      <QuotedContent content={content} fetchLink={fetchLink} />
      <Text variant="meta" tone="secondary">
        {dotted(t('moderation.logged.hide', { name: personName(moderator) }), timeAgo(createdAt))}
      </Text>
      <WriteButton
        variant="tinted"
        size="small"
        title={t('moderation.actions.restore')}
        onPress={restore}
      />
    </Card>
  );
}
