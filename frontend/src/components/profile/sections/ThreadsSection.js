import { useThreadsInfiniteQuery } from '../../../api/forum';
import ThreadCard from '../../lists/ThreadCard';
import PortfolioSection, { PORTFOLIO_SIZE } from './PortfolioSection';

export default function ThreadsSection({ profile }) {
  return (
    <PortfolioSection
      profile={profile}
      query={useThreadsInfiniteQuery({ authorId: profile.userId, limit: PORTFOLIO_SIZE })}
      title="profile.threads"
      screen="MemberThreads"
      renderItem={(thread) => <ThreadCard thread={thread} />}
    />
  );
}
