import { addEndpoints, paged, patch, post, put, remove } from '.';
import { onLive } from './live';

const TAGS = ['News'];

const listAt = (url) => paged((params) => ({ url, params }), TAGS);

/** The server's answer goes straight into the open item, so that a button changes as it stops spinning. */
const changing = (query) => ({
  query,
  invalidatesTags: TAGS,
  onQueryStarted({ id }, { dispatch, queryFulfilled }) {
    const show = ({ data }) =>
      dispatch(news.util.updateQueryData('newsItem', id, (item) => ({ ...item, ...data })));
    queryFulfilled.then(show, () => {});
  },
});

const news = addEndpoints(TAGS, (build) => ({
  news: build.infiniteQuery(listAt('/news')),
  followedEvents: build.infiniteQuery(listAt('/follows')),
  eventSubmissions: build.infiniteQuery(listAt('/news/submissions')),
  newsItem: build.query({ query: (id) => `/news/${encodeURIComponent(id)}`, providesTags: TAGS }),
  createNewsItem: build.mutation({ query: (item) => post('/news', item), invalidatesTags: TAGS }),
  deleteNewsItem: build.mutation({ query: (id) => remove(`/news/${id}`), invalidatesTags: TAGS }),
  editNewsItem: build.mutation(changing(({ id, ...changes }) => patch(`/news/${id}`, changes))),
  publishEvent: build.mutation(changing(({ id, ...body }) => post(`/news/${id}/publish`, body))),
  declineEvent: build.mutation(changing(({ id, ...body }) => post(`/news/${id}/decline`, body))),
  followEvent: build.mutation(
    changing(({ id, following }) => (following ? put : remove)(`/news/${id}/follow`)),
  ),
}));

onLive(['notification:new'], ({ type }, { dispatch }) => {
  if (type.startsWith('event')) dispatch(news.util.invalidateTags(TAGS));
});

export const {
  useNewsInfiniteQuery,
  useFollowedEventsInfiniteQuery,
  useEventSubmissionsInfiniteQuery,
  useNewsItemQuery,
  useCreateNewsItemMutation,
  useDeleteNewsItemMutation,
  useEditNewsItemMutation,
  usePublishEventMutation,
  useDeclineEventMutation,
  useFollowEventMutation,
} = news;
