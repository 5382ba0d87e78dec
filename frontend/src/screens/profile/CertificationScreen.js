import { useTranslation } from 'react-i18next';
import TextField from '../../components/forms/TextField';
import EntryEditor from './EntryEditor';

const BLANK = { name: '', issuer: '', year: '' };

export default function CertificationScreen() {
  const { t } = useTranslation();
  return (
    <EntryEditor list="certifications" blank={BLANK}>
      {(form) => (
        <>
          <TextField
            form={form}
            name="name"
            label={t('profile.certifications.name')}
            hint={t('profile.certifications.nameHint')}
          />
          <TextField form={form} name="issuer" label={t('profile.certifications.issuer')} />
          <TextField
            form={form}
            name="year"
            label={t('profile.certifications.year')}
            inputMode="numeric"
          />
        </>
      )}
    </EntryEditor>
  );
}
