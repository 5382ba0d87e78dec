import { canApplyForJobs, isOrganisation } from '@chalkbridge/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import useMember from '../../hooks/useMember';
import useWriteBlock from '../../hooks/useWriteBlock';
import AccountTypeOffer from './AccountTypeOffer';

/** What stands between the member and applying. When nothing does: `children`, or the Apply button. */
export default function ApplyAction({ job, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const block = useWriteBlock();

  if (job.myApplication) {
    const open = () => navigation.navigate('Application', { id: job.myApplication.id });
    return (
      <Notice
        message={t('errors.already_applied')}
        action={{ title: t('applications.seeMine'), onPress: open }}
      />
    );
  }
  if (job.status === 'closed') return <Notice message={t('errors.job_closed')} />;
  if (!job.takesApplications) return <Notice message={t('errors.job_unavailable')} />;
  if (isOrganisation(member)) return <Notice message={t('errors.cannot_apply')} />;
  if (!canApplyForJobs(member)) return <AccountTypeOffer />;
  return (
    children ?? (
      <Button
        icon="paper-plane-outline"
        title={t('applications.apply')}
        disabled={block}
        onPress={() => navigation.navigate('Apply', { id: job.id })}
      />
    )
  );
}
