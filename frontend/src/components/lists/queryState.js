import { useTranslation } from 'react-i18next';
import { isWithdrawn } from '../../store/chooseListsToSave';
import { describeError } from '../../utils/describeError';
import ErrorState from '../ui/ErrorState';
import Notice from '../ui/Notice';
import Spinner from '../ui/Spinner';

/** What can be shown: the last known answer, unless the server has since withdrawn it. */
export const usableData = (query) => (isWithdrawn(query) ? undefined : query.currentData);

export function AwaitingData({ query }) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Spinner />
  );
}

/** Says that what is shown could not be renewed. Being offline is already said under the header. */
export function StaleNotice({ query: { error, isFetching }, onRetry }) {
  const { t } = useTranslation();
  if (!error || isFetching || error.code === 'unreachable') return null;
  return (
    <Notice
      tone="warning"
      message={describeError(error)}
      action={{ title: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
