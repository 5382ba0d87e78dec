import { addEndpoints, api, paged, post } from '.';
import { onLive, renewOn } from './live';

const TAGS = ['Notifications', 'UnreadNotifications'];

// Changed in place, since fetching the list again would cost a call for each page on screen.
const showAsRead = ({ ids }) =>
  api.util.updateQueryData('notifications', undefined, ({ pages }) => {
    for (const item of pages.flatMap((page) => page.items))
      item.read ||= !ids || ids.includes(item.id);
  });

export const {
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} = addEndpoints(TAGS, (build) => ({
  notifications: build.infiniteQuery(paged(() => ({ url: '/notifications' }), ['Notifications'])),
  unreadNotifications: build.query({ query: () => '/notifications/unread', providesTags: TAGS }),
  markNotificationsRead: build.mutation({
    query: (which) => post('/notifications/read', which),
    invalidatesTags: ['UnreadNotifications'],
    onQueryStarted(which, { dispatch, queryFulfilled }) {
      queryFulfilled.catch(dispatch(showAsRead(which)).undo);
    },
  }),
}));

renewOn(['notification:new'], ['Notifications']);
onLive(['notification:read'], (which, { dispatch }) => {
  dispatch(showAsRead(which));
  dispatch(api.util.invalidateTags(['UnreadNotifications']));
});
