import { useTranslation } from 'react-i18next';
import { isWithdrawn } from '../../store/chooseListsToSave';
import { describeError } from '../../utils/describeError';
import ErrorState from '../ui/ErrorState';
import Notice from '../ui/Notice';
import Spinner from '../ui/Spinner';

/** What can be shown: the last known answer, unless the server has since withdrawn it. */
export const usableData = (query) => (isWithdrawn(query) ? undefined : query.currentData);

export function AwaitingData({ query, Loading = Spinner }) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Loading />
  );
}

/** Being offline does not count, as that is already said under the header. */
export const isStale = ({ error, isFetching }) =>
  Boolean(error) && !isFetching && error.code !== 'unreachable';

/** Says that what is shown could not be renewed. */
export function StaleNotice({ query, onRetry }) {
  const { t } = useTranslation();
  if (!isStale(query)) return null;
  return (
    <Notice
      tone="warning"
      message={describeError(query.error)}
      action={{ title: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
