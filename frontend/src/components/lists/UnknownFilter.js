import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';

/** For a list whose address holds `fields` that the server refuses, where trying again cannot help. */
export default function UnknownFilter({ fields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drop = () =>
    navigation.setParams(Object.fromEntries(Object.keys(fields).map((name) => [name, undefined])));
  return (
    <EmptyState
      icon="search-outline"
      message={t('common.unknownFilter')}
      action={{ title: t('common.dropFilter'), variant: 'outline', onPress: drop }}
    />
  );
}
