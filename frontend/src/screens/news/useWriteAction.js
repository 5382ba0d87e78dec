import { isModerator } from '@chalkbridge/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useMember from '../../hooks/useMember';

export default function useWriteAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    title: t(isModerator(useMember()) ? 'news.write' : 'news.submitEvent'),
    onPress: () => navigation.navigate('NewNewsItem'),
  };
}
