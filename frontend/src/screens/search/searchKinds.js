import ThreadCard from '../../components/lists/ThreadCard';

/** The card for each kind that the server searches. */
export const searchKinds = {
  threads: (thread) => <ThreadCard thread={thread} />,
};
