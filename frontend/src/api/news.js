import { addEndpoints, paged, patch, post, put, remove } from '.';
import { renewOnNotification } from './live';
import { showingAnswer } from './showing';

const TAGS = ['News'];

const pathOf = (id) => `/news/${encodeURIComponent(id)}`;
const listAt = (url) => paged((params) => ({ url, params }), TAGS);

const changing = (query) => ({
  query,
  invalidatesTags: TAGS,
  onQueryStarted: showingAnswer(({ id }, fields) =>
    news.util.updateQueryData('newsItem', id, (item) => ({ ...item, ...fields })),
  ),
});

const news = addEndpoints(TAGS, (build) => ({
  news: build.infiniteQuery(listAt('/news')),
  followedEvents: build.infiniteQuery(listAt('/follows')),
  eventSubmissions: build.infiniteQuery(listAt('/news/submissions')),
  newsItem: build.query({ query: pathOf, providesTags: TAGS }),
  createNewsItem: build.mutation({ query: (item) => post('/news', item), invalidatesTags: TAGS }),
  deleteNewsItem: build.mutation({ query: (id) => remove(pathOf(id)), invalidatesTags: TAGS }),
  editNewsItem: build.mutation(changing(({ id, ...changes }) => patch(pathOf(id), changes))),
  publishEvent: build.mutation(changing(({ id, ...body }) => post(`${pathOf(id)}/publish`, body))),
  declineEvent: build.mutation(changing(({ id, ...body }) => post(`${pathOf(id)}/decline`, body))),
  followEvent: build.mutation(
    changing(({ id, following }) => (following ? put : remove)(`${pathOf(id)}/follow`)),
  ),
}));

renewOnNotification(({ type }) => type.startsWith('event') && TAGS);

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
