import JobCard from '../../components/lists/JobCard';
import NewsCard from '../../components/lists/NewsCard';
import ResourceCard from '../../components/lists/ResourceCard';
import ThreadCard from '../../components/lists/ThreadCard';
import FoundPersonCard from '../../components/network/FoundPersonCard';
import WorkshopCard from '../../components/lists/WorkshopCard';

/** The card for each kind that the server searches. */
export const searchKinds = {
  resources: (resource) => <ResourceCard resource={resource} />,
  threads: (thread) => <ThreadCard thread={thread} />,
  people: (person) => <FoundPersonCard person={person} />,
  jobs: (job) => <JobCard job={job} />,
  news: (item) => <NewsCard item={item} />,
  workshops: (workshop) => <WorkshopCard workshop={workshop} />,
};
