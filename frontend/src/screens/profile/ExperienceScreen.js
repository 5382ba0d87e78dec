import { useTranslation } from 'react-i18next';
import DateField from '../../components/forms/DateField';
import TextField from '../../components/forms/TextField';
import EntryEditor from './EntryEditor';

const BLANK = { position: '', institution: '', startDate: null, endDate: null };

export default function ExperienceScreen() {
  const { t } = useTranslation();
  return (
    <EntryEditor list="experiences" blank={BLANK}>
      {(form) => (
        <>
          <TextField
            form={form}
            name="position"
            label={t('profile.experiences.position')}
            hint={t('profile.experiences.positionHint')}
          />
          <TextField
            form={form}
            name="institution"
            label={t('profile.experiences.institution')}
            autoComplete="organization"
          />
          <DateField form={form} name="startDate" label={t('profile.experiences.start')} />
          <DateField
            form={form}
            name="endDate"
            optional
            label={t('profile.experiences.end')}
            hint={t('profile.experiences.endHint')}
          />
        </>
      )}
    </EntryEditor>
  );
}
