import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/forms/DateField';
import { toDateValue } from '../../utils/dateValue';

export default function DeadlineField({ form, label }) {
  const { t } = useTranslation();
  const [today] = useState(() => toDateValue(new Date()));
  return (
    <DateField
      form={form}
      name="deadline"
      label={label}
      hint={t('jobs.deadlineHint')}
      min={today}
    />
  );
}
