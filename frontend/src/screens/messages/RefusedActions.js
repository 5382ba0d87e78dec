import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { describeError } from '../../utils/describeError';

/** Why the server will not take a queued message, and what the member can do with it. */
export default function RefusedActions({ entry }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { messenger } = useStore().services;

  async function discard() {
    const confirmed = await confirm({
      title: t('chat.discardQuestion'),
      message: t('chat.discardWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) messenger.discard(entry.uuid);
  }

  return (
    <>
      <Text role="alert" variant="meta" tone="danger">
        {describeError(entry.refusal)}
      </Text>
      <Row>
        <Button variant="plain" size="small" title={t('common.delete')} onPress={discard} />
        <Button
          variant="tinted"
          size="small"
          title={t('common.retry')}
          onPress={() => messenger.queue(entry)}
        />
      </Row>
    </>
  );
}
