import { useTranslation } from 'react-i18next';
import { useLiftSuspensionMutation } from '../../api/moderation';
import WriteButton from '../../components/forms/WriteButton';
import PersonLink from '../../components/profile/PersonLink';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { describeEnd } from './describeEnd';

export default function SuspensionCard({ item: { userId, member, reason, until } }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [liftSuspension] = useLiftSuspensionMutation();

  async function lift() {
    await liftSuspension(userId).unwrap();
    toast(t('moderation.done.lift'));
  }

  return (
    <Card role="article">
      <PersonLink person={member} detail={describeEnd(until)} />
      {Boolean(reason) && <Text>{t('suspension.reason', { reason })}</Text>}
      <WriteButton
        variant="tinted"
        size="small"
        title={t('moderation.actions.lift')}
        onPress={lift}
      />
    </Card>
  );
}
