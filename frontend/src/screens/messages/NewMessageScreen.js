import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazyConversationWithQuery } from '../../api/chat';
import { useConnectionsInfiniteQuery } from '../../api/network';
import PagedList from '../../components/lists/PagedList';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Row from '../../components/ui/Row';
import SearchBox from '../../components/ui/SearchBox';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { describeError } from '../../utils/describeError';
import NoColleagues from './NoColleagues';

export default function NewMessageScreen({ navigation }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [q, setQ] = useState('');
  const connections = useConnectionsInfiniteQuery({ status: 'accepted', q });
  const [findConversationWith] = useLazyConversationWithQuery();

  async function writeTo({ userId }) {
    const { data, error } = await findConversationWith(userId, true);
    if (data) navigation.replace('Conversation', { id: data.id });
    else toast(describeError(error));
  }

  return (
    <PagedList
      query={connections}
      header={<SearchBox label={t('chat.searchConnections')} value={q} onSearch={setQ} />}
      empty={
        q ? <EmptyState icon="search-outline" message={t('chat.nobodyFound')} /> : <NoColleagues />
      }
      renderItem={({ person }) => (
        <Card onPress={() => writeTo(person)}>
          <Row gap="m">
            <Avatar person={person} size={40} />
            <Text variant="title">{person.displayName}</Text>
          </Row>
        </Card>
      )}
    />
  );
}
