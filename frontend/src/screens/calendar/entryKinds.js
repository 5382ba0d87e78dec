import NewsCard from '../../components/lists/NewsCard';
import WorkshopCard from '../../components/lists/WorkshopCard';

/** The marks differ in shape as well as in colour. */
export const ENTRY_KINDS = {
  workshop: {
    mark: { name: 'ellipse', tone: 'primary' },
    timesOf: ({ startsAt, endsAt }) => [startsAt, endsAt],
    renderItem: (workshop) => <WorkshopCard workshop={workshop} />,
  },
  event: {
    mark: { name: 'triangle', tone: 'success' },
    timesOf: ({ eventStart, eventEnd }) => [eventStart, eventEnd],
    renderItem: (event) => <NewsCard item={event} />,
  },
};
