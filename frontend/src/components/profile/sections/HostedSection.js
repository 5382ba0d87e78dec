import { useNavigation } from '@react-navigation/native';
import { useWorkshopsInfiniteQuery } from '../../../api/workshops';
import WorkshopCard from '../../lists/WorkshopCard';
import PortfolioSection, { PORTFOLIO_SIZE } from './PortfolioSection';

/** A host's next workshops, or their latest when none is planned. */
export default function HostedSection({ profile }) {
  const navigation = useNavigation();
  const list = { hostId: profile.userId, when: profile.hostedWorkshops };
  const query = useWorkshopsInfiniteQuery({ ...list, limit: PORTFOLIO_SIZE }, { skip: !list.when });
  return (
    <PortfolioSection
      profile={profile}
      query={query}
      title="workshops.hosted"
      renderItem={(workshop) => <WorkshopCard workshop={workshop} />}
      onSeeAll={() => navigation.navigate('Workshops', list)}
    />
  );
}
