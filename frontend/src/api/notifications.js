import { itemsOf } from '../utils/pages';
import { addEndpoints, api, paged, patch, post } from '.';
import { onLive, renewOn } from './live';
import { showingGuess } from './showing';

const TAGS = ['Notifications', 'UnreadNotifications'];

// Changed in place, since fetching the list again would cost a call for each page on screen.
const showAsRead = ({ ids }) =>
  api.util.updateQueryData('notifications', undefined, (list) => {
    for (const item of itemsOf(list)) item.read ||= !ids || ids.includes(item.id);
  });

const showSettings = ({ toggles, ...changes }) =>
  api.util.updateQueryData('notificationSettings', undefined, (settings) => {
    Object.assign(settings, changes);
    Object.assign(settings.toggles, toggles);
  });

export const {
  useNotificationSettingsQuery,
  useChangeNotificationSettingsMutation,
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} = addEndpoints(TAGS, (build) => ({
  notifications: build.infiniteQuery(paged(() => ({ url: '/notifications' }), ['Notifications'])),
  unreadNotifications: build.query({ query: () => '/notifications/unread', providesTags: TAGS }),
  markNotificationsRead: build.mutation({
    query: (which) => post('/notifications/read', which),
    invalidatesTags: ['UnreadNotifications'],
    onQueryStarted: showingGuess(showAsRead),
  }),
  notificationSettings: build.query({ query: () => '/notifications/settings' }),
  changeNotificationSettings: build.mutation({
    query: (changes) => patch('/notifications/settings', changes),
    onQueryStarted: showingGuess(showSettings),
  }),
}));

renewOn(['notification:new'], ['Notifications']);
onLive(['notification:read'], (which, { dispatch }) => {
  dispatch(showAsRead(which));
  dispatch(api.util.invalidateTags(['UnreadNotifications']));
});
