import { useApplicationQuery } from '../../api/jobs';
import QueryScreen from '../../components/lists/QueryScreen';
import useMember from '../../hooks/useMember';
import ReceivedApplication from './ReceivedApplication';
import SentApplication from './SentApplication';

export default function ApplicationScreen({ navigation, route }) {
  const member = useMember();
  const open = (id) => navigation.replace('Application', { id });
  return (
    <QueryScreen query={useApplicationQuery(route.params.id)}>
      {(application) => {
        const Side = application.applicantId === member.id ? SentApplication : ReceivedApplication;
        return <Side key={application.id} application={application} onOpen={open} />;
      }}
    </QueryScreen>
  );
}
