import { useProfileQuery } from '../../api/profiles';
import { AwaitingData, usableData } from '../../components/lists/queryState';
import ProfileDetails from '../../components/profile/ProfileDetails';
import ProfileSections from '../../components/profile/sections/ProfileSections';

export default function ApplicantProfile({ userId }) {
  const query = useProfileQuery(userId);
  const profile = usableData(query);
  if (!profile) return <AwaitingData query={query} />;
  return (
    <>
      <ProfileDetails profile={profile} />
      {!profile.limited && <ProfileSections profile={profile} isMine={false} />}
    </>
  );
}
