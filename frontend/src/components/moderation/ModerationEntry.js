import { isModerator } from '@chalkbridge/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useMember from '../../hooks/useMember';
import { space } from '../../styles/tokens';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';

/** The way to the Moderation screen. Other members see nothing. */
export default function ModerationEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isModerator(useMember())) return null;
  return (
    <Card style={{ paddingVertical: space.s }}>
      <MenuRow
        icon="shield-outline"
        title={t('moderation.title')}
        onPress={() => navigation.navigate('Moderation')}
      />
    </Card>
  );
}
