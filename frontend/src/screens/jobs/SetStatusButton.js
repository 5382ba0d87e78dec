import { REVIEW_STATUSES } from '@chalkbridge/rules/applications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewSeveralMutation } from '../../api/jobs';
import { STATUS_LOOKS } from '../../components/jobs/StatusBadge';
import Sheet from '../../components/modals/Sheet';
import Button from '../../components/ui/Button';
import MenuRow from '../../components/ui/MenuRow';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useWriteBlock from '../../hooks/useWriteBlock';
import { describeError } from '../../utils/describeError';

export default function SetStatusButton({ jobId, ids, current, label, onChanged }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const block = useWriteBlock();
  const [isChoosing, setChoosing] = useState(false);
  const [review, { isLoading }] = useReviewSeveralMutation();

  async function choose(status) {
    setChoosing(false);
    const question = {
      title: t('applications.changeSeveral', {
        total: ids.length,
        status: t(`applications.statuses.${status}`),
      }),
      message: t('applications.changeSeveralWarning'),
      confirmLabel: t('applications.changeAndNotify'),
    };
    if (ids.length > 1 && !(await confirm(question))) return;
    const { data, error } = await review({ jobId, ids, status });
    if (data) onChanged?.();
    toast(
      data ? t('applications.changed', { count: data.changedIds.length }) : describeError(error),
    );
  }

  return (
    <>
      <Button
        size="small"
        title={t('applications.setStatus')}
        label={label}
        loading={isLoading}
        disabled={block}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('applications.setStatus')} onClose={() => setChoosing(false)}>
          <Text tone="secondary">{t('applications.willBeTold')}</Text>
          {REVIEW_STATUSES.filter((status) => status !== current).map((status) => (
            <MenuRow
              key={status}
              icon={STATUS_LOOKS[status].icon}
              title={t(`applications.statuses.${status}`)}
              trailing={null}
              onPress={() => choose(status)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
