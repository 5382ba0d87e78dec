import { MAX_PAGE_SIZE } from '@chalkbridge/rules/paging';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect } from 'react';
import { useFollowedEventsInfiniteQuery } from '../../api/news';
import { useWorkshopsInfiniteQuery } from '../../api/workshops';
import { toDateValue } from '../../utils/dateValue';
import { itemsOf } from '../../utils/pages';
import { ENTRY_KINDS } from './entryKinds';

function toEntry(kind, item) {
  const [start, end] = ENTRY_KINDS[kind].timesOf(item);
  // What ends at midnight does not reach into the next day.
  const days = eachDayOfInterval({ start, end: end ? Date.parse(end) - 1 : start });
  return {
    key: `${kind} ${item.id}`,
    kind,
    item,
    start,
    days: days.map((day) => toDateValue(day)),
  };
}

function useEveryEntry(kind, { currentData, hasNextPage, isFetching, isError, fetchNextPage }) {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return currentData && itemsOf(currentData).map((item) => toEntry(kind, item));
}

/** My workshops and followed events in the month that starts on `firstDay`, shaped as one query. */
export default function useMonthEntries(firstDay) {
  const start = parseISO(firstDay);
  const range = {
    from: start.toISOString(),
    to: addMonths(start, 1).toISOString(),
    limit: MAX_PAGE_SIZE,
  };
  const workshops = useWorkshopsInfiniteQuery({ when: 'mine', ...range });
  const events = useFollowedEventsInfiniteQuery(range);
  const parts = [useEveryEntry('workshop', workshops), useEveryEntry('event', events)];
  const [renewWorkshops, renewEvents] = [workshops.refetch, events.refetch];

  return {
    currentData:
      parts.every(Boolean) && parts.flat().sort((a, b) => a.start.localeCompare(b.start)),
    error: workshops.error ?? events.error,
    isFetching: workshops.isFetching || events.isFetching,
    fulfilledTimeStamp: Math.min(workshops.fulfilledTimeStamp, events.fulfilledTimeStamp),
    refetch: useCallback(
      () => Promise.all([renewWorkshops(), renewEvents()]),
      [renewWorkshops, renewEvents],
    ),
  };
}
