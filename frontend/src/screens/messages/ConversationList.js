import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConversationsInfiniteQuery } from '../../api/chat';
import PagedList from '../../components/lists/PagedList';
import CreateButton from '../../components/ui/CreateButton';
import ConversationCard from './ConversationCard';
import NoColleagues from './NoColleagues';

export default function ConversationList({ openId, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversations = useConversationsInfiniteQuery();
  return (
    <>
      <PagedList
        query={conversations}
        empty={<NoColleagues />}
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            isOpen={conversation.id === openId}
            onPress={() => onOpen(conversation.id)}
          />
        )}
      />
      {conversations.data?.pages[0].items.length > 0 && (
        <CreateButton
          label={t('chat.newMessage')}
          whileOffline
          onPress={() => navigation.navigate('NewMessage')}
        />
      )}
    </>
  );
}
