import { LinkRenewal } from '../../context/LinkRenewalContext';
import useRefresh from '../../hooks/useRefresh';
import Screen from '../ui/Screen';
import BlankCards from './BlankCards';
import { AwaitingData, StaleNotice, usableData } from './queryState';

/** A screen about one thing. It handles loading, failure, refresh and the saved copy, and calls `children` with the thing. */
export default function QueryScreen({ query, header, freshForMs, children, ...props }) {
  const refreshControl = useRefresh(query, freshForMs);
  const data = usableData(query);
  return (
    <Screen refreshControl={refreshControl} {...props}>
      {header}
      {data ? (
        <StaleNotice query={query} onRetry={query.refetch} />
      ) : (
        <AwaitingData query={query} Loading={BlankCards} />
      )}
      <LinkRenewal query={query}>{data && children(data)}</LinkRenewal>
    </Screen>
  );
}
