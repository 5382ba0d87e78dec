import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '../../api/profiles';
import QueryScreen from '../../components/lists/QueryScreen';
import ProfileDetails from '../../components/profile/ProfileDetails';
import ProfileHeader from '../../components/profile/ProfileHeader';
import ProfileSections from '../../components/profile/sections/ProfileSections';
import Notice from '../../components/ui/Notice';
import useMember from '../../hooks/useMember';
import MyProfileScreen from './MyProfileScreen';
import ProfileActions from './ProfileActions';
import ProfileMenu from './ProfileMenu';

function OthersProfile({ userId }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useProfileQuery(userId)}>
      {(profile) => (
        <>
          <ProfileHeader profile={profile} menu={<ProfileMenu profile={profile} />}>
            <ProfileActions profile={profile} />
          </ProfileHeader>
          <ProfileDetails profile={profile} />
          {!profile.limited && <ProfileSections profile={profile} isMine={false} />}
          {profile.limited && !profile.relation.blocked && (
            <Notice icon="lock-closed-outline" message={t('profile.limited')} />
          )}
        </>
      )}
    </QueryScreen>
  );
}

export default function ProfileScreen({ route, navigation }) {
  const { id } = route.params;
  const isMine = [useMember().id, 'me'].includes(id);
  return isMine ? <MyProfileScreen navigation={navigation} /> : <OthersProfile userId={id} />;
}
