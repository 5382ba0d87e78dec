import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkViewedMutation } from '../../api/jobs';
import StatusBadge from '../../components/jobs/StatusBadge';
import Byline from '../../components/profile/Byline';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useWriteBlock from '../../hooks/useWriteBlock';
import { dotted, roleAndCountry } from '../../utils/names';
import { formatDate } from '../../utils/time';
import ApplicantProfile from './ApplicantProfile';
import ApplicationMenu from './ApplicationMenu';
import ApplicationPapers from './ApplicationPapers';
import ConversationButton from './ConversationButton';
import NextApplicantButton from './NextApplicantButton';
import NoteForm from './NoteForm';
import SetStatusButton from './SetStatusButton';

export default function ReceivedApplication({ application, onOpen }) {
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
        <Byline person={applicant} size={50} detail={roleAndCountry(applicant)}>
          <ApplicationMenu application={application} />
        </Byline>
        <Text tone="secondary">
          {dotted(jobTitle, t('applications.appliedOn', { date: formatDate(createdAt) }))}
        </Text>
        <StatusBadge status={status} />
        {isWithdrawn && <Text>{t('applications.theyWithdrew')}</Text>}
        <Row wrap>
          {!isWithdrawn && <SetStatusButton jobId={jobId} ids={[id]} current={status} />}
          <ConversationButton id={application.conversationId} />
          <NextApplicantButton application={application} onOpen={onOpen} />
        </Row>
      </Card>
      <ApplicationPapers application={application} />
      <NoteForm key={application.note} application={application} />
      {!isWithdrawn && !applicant.nameHidden && <ApplicantProfile userId={applicant.userId} />}
    </>
  );
}
