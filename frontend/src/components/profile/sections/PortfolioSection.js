import { useNavigation } from '@react-navigation/native';
import CardSection from '../../lists/CardSection';
import { StaleNotice } from '../../lists/queryState';

export const PORTFOLIO_SIZE = 3;

/** The start of a paged `query` of a member's work. "See all" opens `screen` with the member's id. */
export default function PortfolioSection({ profile, query, screen, ...section }) {
  const navigation = useNavigation();
  const { items = [], nextCursor } = query.currentData?.pages[0] ?? {};
  const seeAll = () => navigation.navigate(screen, { id: profile.userId });
  if (items.length === 0) return <StaleNotice query={query} onRetry={query.refetch} />;
  return <CardSection items={items} onSeeAll={nextCursor && seeAll} {...section} />;
}
