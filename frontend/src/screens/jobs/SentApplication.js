import { useTranslation } from 'react-i18next';
import StatusBadge from '../../components/jobs/StatusBadge';
import Byline from '../../components/profile/Byline';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import { formatDate } from '../../utils/time';
import ApplicationMenu from './ApplicationMenu';
import ApplicationPapers from './ApplicationPapers';
import ConversationButton from './ConversationButton';
import ReplaceResumeButton from './ReplaceResumeButton';

export default function SentApplication({ application }) {
  const { t } = useTranslation();
  const { id, jobTitle, organisation, status, createdAt } = application;

  return (
    <>
      <Card title={jobTitle ?? t('jobs.unavailable')}>
        <Byline
          person={organisation}
          detail={t('applications.appliedOn', { date: formatDate(createdAt) })}
        >
          <ApplicationMenu isMine application={application} />
        </Byline>
        <StatusBadge isMine status={status} />
        <Text tone="secondary">
          {organisation ? t(`applications.meanings.${status}`) : t('applications.employerLeft')}
        </Text>
        <ConversationButton id={application.conversationId} />
      </Card>
      <ApplicationPapers application={application}>
        {status === 'submitted' && organisation && <ReplaceResumeButton id={id} />}
      </ApplicationPapers>
    </>
  );
}
