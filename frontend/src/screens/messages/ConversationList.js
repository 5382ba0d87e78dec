import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConversationsInfiniteQuery } from '../../api/chat';
import PagedList from '../../components/lists/PagedList';
import SearchFilter from '../../components/lists/SearchFilter';
import CreateButton from '../../components/ui/CreateButton';
import EmptyState from '../../components/ui/EmptyState';
import useFilters from '../../hooks/useFilters';
import ConversationCard from './ConversationCard';
import NoColleagues from './NoColleagues';

export default function ConversationList({ openId, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useFilters(['q']);
  // With no argument it is the list that the badge keeps fresh and the device saves.
  const conversations = useConversationsInfiniteQuery(filters.q && filters);
  const hasNone = !filters.q && conversations.currentData?.pages[0].items.length === 0;
  return (
    <>
      <PagedList
        query={conversations}
        header={
          !hasNone && (
            <SearchFilter label={t('chat.search')} value={filters} onChange={setFilters} />
          )
        }
        empty={
          hasNone ? (
            <NoColleagues />
          ) : (
            <EmptyState
              icon="search-outline"
              message={t('chat.noneFound')}
              action={{
                title: t('common.clearSearch'),
                variant: 'outline',
                onPress: () => setFilters({}),
              }}
            />
          )
        }
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            isOpen={conversation.id === openId}
            onPress={() => onOpen(conversation.id)}
          />
        )}
      />
      {!hasNone && (
        <CreateButton
          label={t('chat.newMessage')}
          whileOffline
          onPress={() => navigation.navigate('NewMessage')}
        />
      )}
    </>
  );
}
