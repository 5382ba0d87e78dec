import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';

export default function NoColleagues() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    title: t('chat.findColleagues'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Network' }, { pop: true }),
  };
  return <EmptyState icon="mail-outline" message={t('chat.empty')} action={action} />;
}
