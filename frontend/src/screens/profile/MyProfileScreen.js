import { useTranslation } from 'react-i18next';
import ProfileDetails from '../../components/profile/ProfileDetails';
import { VISIBILITY_ICONS } from '../../components/profile/profileFields';
import ProfileHeader from '../../components/profile/ProfileHeader';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import Screen from '../../components/ui/Screen';
import useMember from '../../hooks/useMember';

export default function MyProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useMember();
  const edit = () => navigation.navigate('EditProfile');
  return (
    <Screen>
      <ProfileHeader profile={profile}>
        <Button variant="tinted" icon="create-outline" title={t('profile.edit')} onPress={edit} />
      </ProfileHeader>
      <ProfileDetails profile={profile} />
      <Card>
        <MenuRow
          icon={VISIBILITY_ICONS[profile.visibility]}
          title={t('profile.visibility')}
          detail={t(`profile.visibilities.${profile.visibility}.label`)}
          onPress={edit}
        />
        <MenuRow
          icon="settings-outline"
          title={t('settings.title')}
          detail={t('settings.summary')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </Screen>
  );
}
