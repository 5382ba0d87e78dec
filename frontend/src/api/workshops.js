import { addEndpoints, api, paged, patch, post, put, remove } from '.';
import { onLive } from './live';

const LISTS = ['Workshops'];
const tagOf = (id) => ({ type: 'Workshop', id });

/** A write that answers with the workshop, which then shows without being asked for again. */
const changing = (query) => ({
  query,
  invalidatesTags: (_, error, { id }) => (error ? [...LISTS, tagOf(id)] : LISTS),
  async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
    const answer = await queryFulfilled.catch(() => {});
    if (answer) dispatch(api.util.updateQueryData('workshop', id, () => answer.data));
  },
});

export const {
  useWorkshopsInfiniteQuery,
  useWorkshopQuery,
  useHostWorkshopMutation,
  useEditWorkshopMutation,
  useTakeSeatMutation,
  useGiveUpSeatMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useRegistrationsInfiniteQuery,
  useMarkAttendanceMutation,
} = addEndpoints([...LISTS, 'Workshop', 'Registrations'], (build) => ({
  workshops: build.infiniteQuery(paged((params) => ({ url: '/workshops', params }), LISTS)),
  workshop: build.query({
    query: (id) => `/workshops/${id}`,
    providesTags: (_, __, id) => [tagOf(id)],
  }),
  hostWorkshop: build.mutation({
    query: (workshop) => post('/workshops', workshop),
    invalidatesTags: LISTS,
  }),
  editWorkshop: build.mutation(
    changing(({ id, ...changes }) => patch(`/workshops/${id}`, changes)),
  ),
  takeSeat: build.mutation(changing(({ id }) => post(`/workshops/${id}/registrations`))),
  giveUpSeat: build.mutation(changing(({ id }) => remove(`/workshops/${id}/registrations/me`))),
  joinWaitlist: build.mutation(changing(({ id }) => put(`/workshops/${id}/waitlist`))),
  leaveWaitlist: build.mutation(changing(({ id }) => remove(`/workshops/${id}/waitlist`))),
  registrations: build.infiniteQuery(
    paged((id) => ({ url: `/workshops/${id}/registrations` }), ['Registrations']),
  ),
  markAttendance: build.mutation({
    query: ({ id, ...marks }) => put(`/workshops/${id}/attendance`, marks),
    invalidatesTags: ['Registrations'],
  }),
}));

onLive(['notification:new'], ({ type, refId }, { dispatch }) => {
  if (type.startsWith('workshop')) dispatch(api.util.invalidateTags([...LISTS, tagOf(refId)]));
});
