import NewsCard from '../../components/lists/NewsCard';
import ResourceCard from '../../components/lists/ResourceCard';
import ThreadCard from '../../components/lists/ThreadCard';
import WorkshopCard from '../../components/lists/WorkshopCard';

/**
 * What each area shows on Home, in order. Its `tile: { title, icon, tone }` and the "See all" of
 * its `section: { name, title, renderItem }` lead to its `screen`. `name` is the feed's field.
 */
export const homeAreas = [
  {
    screen: 'Forum',
    section: {
      name: 'threads',
      title: 'home.threads',
      renderItem: (thread) => <ThreadCard thread={thread} />,
    },
  },
  {
    screen: 'Resources',
    section: {
      name: 'resources',
      title: 'home.resources',
      renderItem: (resource) => <ResourceCard resource={resource} />,
    },
  },
  {
    screen: 'Workshops',
    tile: { title: 'workshops.title', icon: 'easel-outline', tone: 'primary' },
    section: {
      name: 'workshops',
      title: 'workshops.onHome',
      renderItem: (workshop) => <WorkshopCard workshop={workshop} />,
    },
  },
  { screen: 'Jobs', tile: { title: 'jobs.title', icon: 'briefcase-outline', tone: 'success' } },
  {
    screen: 'News',
    tile: { title: 'news.title', icon: 'newspaper-outline', tone: 'info' },
    section: { name: 'news', title: 'news.latest', renderItem: (item) => <NewsCard item={item} /> },
  },
];
