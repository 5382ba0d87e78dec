import { useNavigation } from '@react-navigation/native';
import ApplicantTally from '../jobs/ApplicantTally';
import JobFacts from '../jobs/JobFacts';
import HiddenLabel from '../moderation/HiddenLabel';
import VerifiedMark from '../moderation/VerifiedMark';
import Card from '../ui/Card';
import Text from '../ui/Text';
import CardFooter from './CardFooter';

export default function JobCard({ job }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Job', { id: job.id })}>
      {job.hidden && <HiddenLabel />}
      <Text variant="title" numberOfLines={3}>
        {job.title}
      </Text>
      <JobFacts job={job} />
      {job.applicantCounts && <ApplicantTally job={job} />}
      <CardFooter
        person={job.organisation}
        mark={job.verified && <VerifiedMark />}
        time={job.createdAt}
      />
    </Card>
  );
}
