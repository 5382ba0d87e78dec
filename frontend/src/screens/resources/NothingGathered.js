import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';

export default function NothingGathered({ icon, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.popTo('Tabs', { screen: 'Resources' });
  return (
    <EmptyState icon={icon} message={message} action={{ title: t('library.browse'), onPress }} />
  );
}
