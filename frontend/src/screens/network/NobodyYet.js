import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';

export default function NobodyYet({ icon, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const find = () => navigation.popTo('Tabs', { screen: 'Network' });
  return (
    <EmptyState
      icon={icon}
      message={message}
      action={{ title: t('network.find'), onPress: find }}
    />
  );
}
