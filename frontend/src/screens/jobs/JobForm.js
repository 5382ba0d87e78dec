import { jobInput } from '@chalkbridge/rules/jobs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import PickerField from '../../components/forms/PickerField';
import SubmitButton from '../../components/forms/SubmitButton';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import useForm from '../../hooks/useForm';
import { countryOptions, languageOptions, levelOptions } from '../../utils/names';
import { formatNumber } from '../../utils/numbers';
import DeadlineField from './DeadlineField';
import PayFields from './PayFields';

const valuesOf = (job) => ({
  title: job.title ?? '',
  description: job.description ?? '',
  language: job.language,
  levels: job.levels,
  openToNewTeachers: job.openToNewTeachers ?? false,
  country: job.country,
  city: job.city ?? '',
  remote: job.remote ?? false,
  payMin: formatNumber(job.payMin) ?? '',
  payMax: formatNumber(job.payMax) ?? '',
  payCurrency: job.payCurrency ?? (job.country === 'VN' ? 'VND' : null),
  payPeriod: job.payPeriod ?? 'month',
  deadline: job.deadline ?? null,
});

export default function JobForm({ job, draft, submitTitle, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: jobInput,
    defaults: valuesOf(job),
    draft,
    onSubmit,
  });

  return (
    <>
      <Card>
        <Column gap="l">
          <TextField
            form={form}
            name="title"
            wraps
            label={t('jobs.jobTitle')}
            placeholder={t('jobs.titlePrompt')}
          />
          <TextField
            form={form}
            name="description"
            label={t('jobs.description')}
            hint={t('jobs.descriptionHint')}
            multiline
            rows={8}
          />
          <PickerField
            form={form}
            name="language"
            label={t('jobs.language')}
            options={languageOptions()}
          />
          <ChoiceField
            form={form}
            name="levels"
            label={t('common.level')}
            options={levelOptions()}
          />
          <SwitchField
            form={form}
            name="openToNewTeachers"
            label={t('jobs.openToNewTeachers')}
            hint={t('jobs.newTeachersHint')}
          />
          <DeadlineField form={form} label={t('jobs.deadline')} />
        </Column>
      </Card>
      <Card title={t('jobs.place')}>
        <Column gap="l">
          <PickerField
            form={form}
            name="country"
            label={t('common.country')}
            options={countryOptions()}
          />
          <TextField form={form} name="city" label={t('jobs.city')} />
          <SwitchField
            form={form}
            name="remote"
            label={t('jobs.remote')}
            hint={t('jobs.remoteHint')}
          />
        </Column>
      </Card>
      <Card title={t('jobs.pay')}>
        <PayFields form={form} />
      </Card>
      <SubmitButton form={form} title={submitTitle} />
      <DiscardDraftButton draft={draft} onDiscarded={navigation.goBack} />
    </>
  );
}
