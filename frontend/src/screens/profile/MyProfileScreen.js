import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfileQuery } from '../../api/profiles';
import QueryScreen from '../../components/lists/QueryScreen';
import ProfileDetails from '../../components/profile/ProfileDetails';
import { VISIBILITY_ICONS } from '../../components/profile/profileFields';
import ProfileHeader from '../../components/profile/ProfileHeader';
import ProfileSections from '../../components/profile/sections/ProfileSections';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import Row from '../../components/ui/Row';
import useMember from '../../hooks/useMember';
import ImpactSection from './impact/ImpactSection';

export default function MyProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const page = useProfileQuery(member.id);
  // The account's copy is always at hand, so the top of the screen never waits for the server.
  const profile = { ...page.data, ...member.profile };
  const open = (screen) => () => navigation.navigate(screen);

  const top = (
    <>
      <ProfileHeader profile={profile}>
        <Row wrap>
          <Button
            variant="tinted"
            size="small"
            icon="create-outline"
            title={t('profile.edit')}
            onPress={open('EditProfile')}
            style={styles.action}
          />
          <Button
            variant="tinted"
            size="small"
            icon="qr-code-outline"
            title={t('profile.qr.title')}
            onPress={open('MyQrCode')}
            style={styles.action}
          />
        </Row>
      </ProfileHeader>
      <Card>
        <MenuRow
          icon={VISIBILITY_ICONS[profile.visibility]}
          title={t('profile.visibility')}
          detail={t(`profile.visibilities.${profile.visibility}.label`)}
          onPress={open('EditProfile')}
        />
        <MenuRow
          icon="settings-outline"
          title={t('settings.title')}
          detail={t('settings.summary')}
          onPress={open('Settings')}
        />
      </Card>
      <ProfileDetails profile={profile} />
    </>
  );

  return (
    <QueryScreen query={page} header={top}>
      {() => (
        <>
          <ImpactSection />
          <ProfileSections profile={profile} isMine />
        </>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
