import { useJobQuery } from '../../api/jobs';
import LoadedScreen from '../../components/lists/LoadedScreen';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import { personName } from '../../utils/names';
import ApplyAction from './ApplyAction';
import ApplyForm from './ApplyForm';

export default function ApplyScreen({ route }) {
  return (
    <LoadedScreen query={useJobQuery(route.params.id)}>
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
    </LoadedScreen>
  );
}
