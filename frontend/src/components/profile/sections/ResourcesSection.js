import { useResourcesInfiniteQuery } from '../../../api/library';
import ResourceCard from '../../lists/ResourceCard';
import PortfolioSection, { PORTFOLIO_SIZE } from './PortfolioSection';

export default function ResourcesSection({ profile }) {
  return (
    <PortfolioSection
      profile={profile}
      query={useResourcesInfiniteQuery({ ownerId: profile.userId, limit: PORTFOLIO_SIZE })}
      title="library.sharedByMember"
      screen="MemberResources"
      renderItem={(resource) => <ResourceCard resource={resource} />}
    />
  );
}
