import { itemsOf } from '../utils/pages';
import { addEndpoints, paged } from '.';
import { renewOn } from './live';

const TAGS = ['Conversations'];

const chatApi = addEndpoints(TAGS, (build) => ({
  conversations: build.infiniteQuery(paged((params) => ({ url: '/conversations', params }), TAGS)),
  conversationWith: build.query({ query: (userId) => `/conversations/with/${userId}` }),
  unreadMessages: build.query({ query: () => '/conversations/unread', providesTags: TAGS }),
  message: build.query({ query: (id) => `/messages/${encodeURIComponent(id)}` }),
}));

export const {
  useConversationsInfiniteQuery,
  useLazyConversationWithQuery,
  useMessageQuery,
  useLazyMessageQuery,
} = chatApi;

/** The list is kept fresh with the count, so that a badge leads somewhere once the signal has gone. */
export function useUnreadMessageCount() {
  useConversationsInfiniteQuery();
  return chatApi.useUnreadMessagesQuery().data?.unreadCount;
}

const selectList = chatApi.endpoints.conversations.select();

const selectListed = (state) => itemsOf(selectList(state).data);

export const selectListedConversation = (state, id) =>
  selectListed(state).find((conversation) => conversation.id === id);

export const selectListedConversationWith = (state, userId) =>
  selectListed(state).find(
    ({ context, partner }) => context === 'connection' && partner?.userId === userId,
  );

renewOn(['message:new', 'message:read', 'conversation:changed'], TAGS);
