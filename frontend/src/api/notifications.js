import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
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

const notificationsApi = addEndpoints(TAGS, (build) => ({
  notifications: build.infiniteQuery(
    paged(
      (params) => ({ url: '/notifications', params }),
      (_list, _error, params) => (params?.unread ? TAGS : ['Notifications']),
    ),
  ),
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

export const {
  useNotificationSettingsQuery,
  useChangeNotificationSettingsMutation,
  useUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;

const selectListedUnread = createSelector(
  notificationsApi.endpoints.notifications.select(),
  ({ data }) => {
    const items = itemsOf(data).filter(({ read }) => !read);
    return items.length > 0 ? { pages: [{ items }] } : undefined;
  },
);

/** Until the server answers, or with no signal, the unread are taken from the whole list. */
export function useNotificationList({ unread }) {
  const query = notificationsApi.useNotificationsInfiniteQuery(unread ? { unread } : undefined);
  const listed = useSelector(selectListedUnread);
  return { ...query, currentData: query.currentData ?? listed };
}

renewOn(['notification:new'], ['Notifications']);
onLive(['notification:read'], (which, { dispatch }) => {
  dispatch(showAsRead(which));
  dispatch(api.util.invalidateTags(['UnreadNotifications']));
});
