import { declineInput } from '@chalkbridge/rules/news';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeclineEventMutation, usePublishEventMutation } from '../../api/news';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import WriteButton from '../../components/forms/WriteButton';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { useFeedback } from '../../context/FeedbackContext';
import useForm from '../../hooks/useForm';

export default function ReviewCard({ event: { id, revision } }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [isDeclining, setIsDeclining] = useState(false);
  const [publishEvent] = usePublishEventMutation();
  const [declineEvent] = useDeclineEventMutation();

  async function publish() {
    await publishEvent({ id, revision }).unwrap();
    toast(t('news.review.published'));
  }

  async function decline({ reason }) {
    await declineEvent({ id, revision, reason }).unwrap();
    toast(t('news.review.declined'));
  }

  const form = useForm({
    schema: declineInput,
    defaults: { reason: '' },
    draft: `declineEvent:${id}`,
    onSubmit: decline,
  });

  if (!isDeclining) {
    return (
      <Card title={t('news.review.title')}>
        <WriteButton title={t('news.publish')} onPress={publish} />
        <Button
          variant="tinted"
          title={t('news.review.decline')}
          onPress={() => setIsDeclining(true)}
        />
      </Card>
    );
  }
  return (
    <Card title={t('news.review.title')}>
      <TextField
        form={form}
        name="reason"
        label={t('news.review.reason')}
        hint={t('news.review.reasonHint')}
        multiline
        autoFocus
      />
      <SubmitButton form={form} variant="danger" title={t('news.review.decline')} />
      <Button variant="plain" title={t('common.cancel')} onPress={() => setIsDeclining(false)} />
    </Card>
  );
}
