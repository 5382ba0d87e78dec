import { useJobQuery } from '../../api/jobs';
import QueryScreen from '../../components/lists/QueryScreen';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import { personName } from '../../utils/names';
import ApplyAction from './ApplyAction';
import ApplyForm from './ApplyForm';

export default function ApplyScreen({ route }) {
  return (
    <QueryScreen query={useJobQuery(route.params.id)}>
      {(job) => (
        <>
          <Card title={job.title}>
            <Text tone="secondary">{personName(job.organisation)}</Text>
          </Card>
          <ApplyAction job={job}>
            <ApplyForm job={job} />
          </ApplyAction>
        </>
      )}
    </QueryScreen>
  );
}
