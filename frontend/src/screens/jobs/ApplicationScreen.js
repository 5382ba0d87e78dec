import { useApplicationQuery } from '../../api/jobs';
import QueryScreen from '../../components/lists/QueryScreen';
import useMember from '../../hooks/useMember';
import ReceivedApplication from './ReceivedApplication';
import SentApplication from './SentApplication';

export default function ApplicationScreen({ route }) {
  const member = useMember();
  return (
    <QueryScreen query={useApplicationQuery(route.params.id)}>
      {(application) => {
        const Side = application.applicantId === member.id ? SentApplication : ReceivedApplication;
        return <Side key={application.id} application={application} />;
      }}
    </QueryScreen>
  );
}
