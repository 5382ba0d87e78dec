import { cardReference } from '@chalkbridge/rules/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectListedConversationWith, useLazyConversationWithQuery } from '../../api/chat';
import PagedList from '../../components/lists/PagedList';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Row from '../../components/ui/Row';
import SearchBox from '../../components/ui/SearchBox';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import { describeError } from '../../utils/describeError';
import NoColleagues from './NoColleagues';
import useAddressees from './useAddressees';
import { changeMessageDraft } from './useMessageDraft';

/** Chooses whom to write to. With a card's `kind` and `id`, the card goes into that draft. */
export default function NewMessageScreen({ route }) {
  const store = useStore();
  const { t } = useTranslation();
  const exit = useExit();
  const { toast } = useFeedback();
  const [q, setQ] = useState('');
  const connections = useAddressees(q);
  const [findConversationWith] = useLazyConversationWithQuery();

  async function writeTo({ userId }) {
    const listed = selectListedConversationWith(store.getState(), userId);
    const { data, error } = listed ? { data: listed } : await findConversationWith(userId, true);
    if (!data) return toast(describeError(error));
    const { data: card } = cardReference.safeParse(route.params);
    if (card) store.dispatch(changeMessageDraft(data.id, { card }));
    exit.replace('Conversation', { id: data.id });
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
            <Text variant="title" numberOfLines={2}>
              {person.displayName}
            </Text>
          </Row>
        </Card>
      )}
    />
  );
}
