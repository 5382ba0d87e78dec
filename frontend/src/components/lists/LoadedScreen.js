import { LinkRenewal } from '../../context/LinkRenewalContext';
import Screen from '../ui/Screen';
import BlankCards from './BlankCards';
import { AwaitingData, StaleNotice, usableData } from './queryState';

/** Handles loading, failure and the saved copy, and calls `children` with what was loaded. */
export default function LoadedScreen({ query, header, children, ...props }) {
  const data = usableData(query);
  return (
    <Screen {...props}>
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
