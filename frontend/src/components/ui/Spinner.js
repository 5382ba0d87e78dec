import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { space } from '../../styles/tokens';

export default function Spinner({ size = 'large' }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size={size}
      color={useTheme().colors.primary}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
