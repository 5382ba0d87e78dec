import { DIRECTIONS } from '@chalkbridge/rules/network';
import { useTranslation } from 'react-i18next';
import { useConnectionsInfiniteQuery, useNetworkSummaryQuery } from '../../api/network';
import WriteButton from '../../components/forms/WriteButton';
import PagedList from '../../components/lists/PagedList';
import PersonCard from '../../components/lists/PersonCard';
import AnswerButtons from '../../components/network/AnswerButtons';
import Segments from '../../components/ui/Segments';
import useConnectionActions from '../../hooks/useConnectionActions';
import useView from '../../hooks/useView';
import { optionsOf } from '../../utils/names';
import { timeAgo } from '../../utils/time';
import NobodyYet from './NobodyYet';

function RequestCard({ request }) {
  const { person, direction, createdAt } = request;
  const { withdraw } = useConnectionActions(person, request);
  return (
    <PersonCard
      person={person}
      note={timeAgo(createdAt)}
      action={
        direction === 'outgoing' && <WriteButton size="small" variant="tinted" {...withdraw} />
      }
    >
      {direction === 'incoming' && <AnswerButtons person={person} request={request} />}
    </PersonCard>
  );
}

export default function RequestsScreen() {
  const { t } = useTranslation();
  const [direction, setDirection] = useView('direction', DIRECTIONS);
  const requests = useConnectionsInfiniteQuery({ status: 'pending', direction });
  const count = useNetworkSummaryQuery().data?.incomingCount;
  const [incoming, outgoing] = optionsOf(DIRECTIONS, 'network.directions');
  return (
    <PagedList
      query={requests}
      header={
        <Segments
          label={t('network.requests')}
          options={[{ ...incoming, count }, outgoing]}
          value={direction}
          onChange={setDirection}
        />
      }
      renderItem={(request) => <RequestCard request={request} />}
      empty={<NobodyYet icon="person-add-outline" message={t(`network.noRequests.${direction}`)} />}
    />
  );
}
