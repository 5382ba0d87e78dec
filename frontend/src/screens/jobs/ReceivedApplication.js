import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkViewedMutation } from '../../api/jobs';
import StatusBadge from '../../components/jobs/StatusBadge';
import PersonLink from '../../components/profile/PersonLink';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import useWriteBlock from '../../hooks/useWriteBlock';
import { dotted, roleAndCountry } from '../../utils/names';
import { formatDate } from '../../utils/time';
import ApplicantProfile from './ApplicantProfile';
import ApplicationLinks from './ApplicationLinks';
import ApplicationPapers from './ApplicationPapers';
import NoteForm from './NoteForm';
import SetStatusButton from './SetStatusButton';

export default function ReceivedApplication({ application }) {
  const { t } = useTranslation();
  const { id, jobId, jobTitle, applicant, status, createdAt } = application;
  const isWithdrawn = status === 'withdrawn';
  const [markViewed] = useMarkViewedMutation();
  const block = useWriteBlock();
  const isFirstLook = useIsFocused() && status === 'submitted' && !block;

  useEffect(() => {
    if (isFirstLook) markViewed(id);
  }, [isFirstLook, markViewed, id]);

  return (
    <>
      <Card>
        <PersonLink person={applicant} size={50} detail={roleAndCountry(applicant)} />
        <Text tone="secondary">
          {dotted(jobTitle, t('applications.appliedOn', { date: formatDate(createdAt) }))}
        </Text>
        <StatusBadge status={status} />
        {isWithdrawn && <Text>{t('applications.theyWithdrew')}</Text>}
        <ApplicationLinks application={application}>
          {!isWithdrawn && <SetStatusButton jobId={jobId} ids={[id]} current={status} />}
        </ApplicationLinks>
      </Card>
      <ApplicationPapers application={application} />
      <NoteForm key={application.note} application={application} />
      {!isWithdrawn && <ApplicantProfile userId={applicant.userId} />}
    </>
  );
}
