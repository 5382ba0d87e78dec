import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';

export default function StepProgress({ step, total }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="m">
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * step) / total}%` }]} />
      </View>
      <Text variant="metaStrong" tone="secondary" aria-live="polite">
        {t('onboarding.step', { step, total })}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.hairline },
  done: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
