import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useMember from './useMember';

/** "Report" as an entry for an ActionMenu. Nobody is offered it for a thing of their own. */
export default function useReportAction({ targetType, targetId, authorId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useMember().id !== authorId && {
      title: t('report.action'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType, id: targetId }),
    }
  );
}
