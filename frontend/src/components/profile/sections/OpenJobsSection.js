import { isOrganisation } from '@chalkbridge/rules/permissions';
import { useJobsInfiniteQuery } from '../../../api/jobs';
import JobCard from '../../lists/JobCard';
import PortfolioSection, { PORTFOLIO_SIZE } from './PortfolioSection';

export default function OpenJobsSection({ profile }) {
  const jobs = useJobsInfiniteQuery(
    { orgId: profile.userId, limit: PORTFOLIO_SIZE },
    { skip: !isOrganisation(profile) },
  );
  return (
    <PortfolioSection
      profile={profile}
      query={jobs}
      title="jobs.openJobs"
      screen="OrganisationJobs"
      renderItem={(job) => <JobCard job={job} />}
    />
  );
}
