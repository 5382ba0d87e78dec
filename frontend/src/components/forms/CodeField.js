import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts } from '../../styles/tokens';
import TextField from './TextField';

export default function CodeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('entry.code')}
      hint={t('entry.codeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      onSubmitEditing={props.form.submit}
      style={styles.digits}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ digits: { fontFamily: fonts.semibold, letterSpacing: 4 } });
