import { useTranslation } from 'react-i18next';
import { useChangeApplicationMutation } from '../../api/jobs';
import StatusBadge from '../../components/jobs/StatusBadge';
import ActionMenu from '../../components/modals/ActionMenu';
import PersonLink from '../../components/profile/PersonLink';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { formatDate } from '../../utils/time';
import ApplicationLinks from './ApplicationLinks';
import ApplicationPapers from './ApplicationPapers';
import ReplaceResumeButton from './ReplaceResumeButton';

export default function SentApplication({ application }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const [changeApplication] = useChangeApplicationMutation();
  const { id, jobTitle, organisation, status, createdAt } = application;

  async function withdraw() {
    const question = {
      ...t('applications.withdrawQuestion', { returnObjects: true }),
      destructive: true,
    };
    if (await confirm(question)) await changeApplication({ id, status: 'withdrawn' }).unwrap();
  }

  return (
    <>
      <Card title={jobTitle ?? t('jobs.unavailable')}>
        <Row>
          <PersonLink
            person={organisation}
            detail={t('applications.appliedOn', { date: formatDate(createdAt) })}
          />
          <ActionMenu
            actions={[
              status !== 'withdrawn' && {
                title: t('applications.withdraw'),
                icon: 'arrow-undo-outline',
                destructive: true,
                onPress: withdraw,
              },
            ]}
          />
        </Row>
        <StatusBadge isMine status={status} />
        <Text tone="secondary">
          {organisation ? t(`applications.meanings.${status}`) : t('applications.employerLeft')}
        </Text>
        <ApplicationLinks application={application} />
      </Card>
      <ApplicationPapers application={application}>
        {status === 'submitted' && organisation && <ReplaceResumeButton id={id} />}
      </ApplicationPapers>
    </>
  );
}
