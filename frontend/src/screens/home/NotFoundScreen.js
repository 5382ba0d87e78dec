import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

export default function NotFoundScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        message={t('shell.nothingHere')}
        action={{ title: t('shell.backToApp'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
