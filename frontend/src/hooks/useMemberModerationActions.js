import { isModerator, isOrganisation } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useSetVerifiedMutation } from '../api/moderation';
import { useFeedback } from '../context/FeedbackContext';
import useMember from './useMember';

/** What a moderator can do from a profile's ActionMenu. */
export default function useMemberModerationActions(profile) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [setVerified] = useSetVerifiedMutation();
  if (!isModerator(useMember()) || !isOrganisation(profile)) return [];

  const action = profile.verified ? 'unverify' : 'verify';
  async function toggle() {
    await setVerified({ userId: profile.userId, verified: !profile.verified }).unwrap();
    toast(t(`moderation.done.${action}`));
  }
  return [
    { title: t(`moderation.actions.${action}`), icon: 'shield-checkmark-outline', onPress: toggle },
  ];
}
