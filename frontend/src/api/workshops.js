import { addEndpoints, api, paged, patch, post, put, remove } from '.';
import { renewOnNotification } from './live';
import { showingAnswer } from './showing';

const LISTS = ['Workshops'];
const workshopTag = (id) => ({ type: 'Workshop', id });
const pathOf = (id) => `/workshops/${encodeURIComponent(id)}`;

const changing = (query) => ({
  query,
  invalidatesTags: (answer, error, { id }) => (error ? [...LISTS, workshopTag(id)] : LISTS),
  onQueryStarted: showingAnswer(({ id }, workshop) =>
    api.util.updateQueryData('workshop', id, () => workshop),
  ),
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
    query: pathOf,
    providesTags: (answer, error, id) => [workshopTag(id)],
  }),
  hostWorkshop: build.mutation({
    query: (workshop) => post('/workshops', workshop),
    invalidatesTags: LISTS,
  }),
  editWorkshop: build.mutation(changing(({ id, ...changes }) => patch(pathOf(id), changes))),
  takeSeat: build.mutation(changing(({ id }) => post(`${pathOf(id)}/registrations`))),
  giveUpSeat: build.mutation(changing(({ id }) => remove(`${pathOf(id)}/registrations/me`))),
  joinWaitlist: build.mutation(changing(({ id }) => put(`${pathOf(id)}/waitlist`))),
  leaveWaitlist: build.mutation(changing(({ id }) => remove(`${pathOf(id)}/waitlist`))),
  registrations: build.infiniteQuery(
    paged((id) => ({ url: `${pathOf(id)}/registrations` }), ['Registrations']),
  ),
  markAttendance: build.mutation({
    query: ({ id, ...marks }) => put(`${pathOf(id)}/attendance`, marks),
    invalidatesTags: (answer, error, { id }) => ['Registrations', workshopTag(id)],
  }),
}));

renewOnNotification(
  ({ type, refId }) => type.startsWith('workshop') && [...LISTS, workshopTag(refId)],
);
