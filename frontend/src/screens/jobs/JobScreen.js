import { useTranslation } from 'react-i18next';
import { useJobQuery } from '../../api/jobs';
import JobFacts from '../../components/jobs/JobFacts';
import QueryScreen from '../../components/lists/QueryScreen';
import HiddenLabel from '../../components/moderation/HiddenLabel';
import VerifiedMark from '../../components/moderation/VerifiedMark';
import PersonLink from '../../components/profile/PersonLink';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import { timeAgo } from '../../utils/time';
import ApplyAction from './ApplyAction';
import DeadlineZoneNote from './DeadlineZoneNote';
import HiringCard from './HiringCard';
import JobMenu from './JobMenu';

export default function JobScreen({ route }) {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <QueryScreen query={useJobQuery(route.params.id)}>
      {(job) => (
        <>
          {job.hidden && <HiddenLabel explained />}
          <Card>
            <Text variant="header" role="heading" aria-level={2}>
              {job.title}
            </Text>
            <Row>
              <PersonLink person={job.organisation} detail={timeAgo(job.createdAt)} />
              <JobMenu job={job} isOwn={job.orgId === member.id} />
            </Row>
            {job.verified && <VerifiedMark labelled />}
            <JobFacts job={job} />
            <DeadlineZoneNote job={job} />
          </Card>
          {job.orgId === member.id ? <HiringCard job={job} /> : <ApplyAction job={job} />}
          {job.description !== '' && (
            <Card title={t('jobs.description')}>
              <Text variant="reading" selectable>
                {job.description}
              </Text>
            </Card>
          )}
          {job.orgId !== member.id && (
            <Text variant="meta" tone="secondary" centred>
              {t('jobs.safety')}
            </Text>
          )}
        </>
      )}
    </QueryScreen>
  );
}
