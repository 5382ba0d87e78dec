import { isModerator } from '@chalkbridge/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useModerationListInfiniteQuery } from '../../api/moderation';
import useMember from '../../hooks/useMember';
import { space } from '../../styles/tokens';
import { itemsOf } from '../../utils/pages';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';

/** The way to the Moderation screen. Other members see nothing. */
export default function ModerationEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = isModerator(useMember());
  const waiting = itemsOf(useModerationListInfiniteQuery('reports', { skip: !isAllowed }).data);
  if (!isAllowed) return null;
  return (
    <Card style={{ paddingVertical: space.s }}>
      <MenuRow
        icon="shield-outline"
        title={t('moderation.title')}
        detail={waiting.length > 0 && t('report.waiting')}
        onPress={() => navigation.navigate('Moderation')}
      />
    </Card>
  );
}
