import { useTranslation } from 'react-i18next';
import { useJobQuery } from '../../api/jobs';
import JobFacts from '../../components/jobs/JobFacts';
import QueryScreen from '../../components/lists/QueryScreen';
import HiddenLabel from '../../components/moderation/HiddenLabel';
import VerifiedMark from '../../components/moderation/VerifiedMark';
import Byline from '../../components/profile/Byline';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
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
            <Heading variant="header">{job.title}</Heading>
            <Byline person={job.organisation} detail={timeAgo(job.createdAt)}>
              <JobMenu job={job} isOwn={job.orgId === member.id} />
            </Byline>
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
