import { useTranslation } from 'react-i18next';
import TextField from './TextField';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('entry.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => props.form.setFocus('password')}
      {...props}
    />
  );
}
