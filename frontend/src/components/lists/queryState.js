import { useTranslation } from 'react-i18next';
import { isWithdrawn } from '../../store/chooseListsToSave';
import { describeError } from '../../utils/describeError';
import ErrorState from '../ui/ErrorState';
import Notice from '../ui/Notice';
import Spinner from '../ui/Spinner';
import UnknownFilter from './UnknownFilter';

/** What can be shown: the last known answer, unless the server has since withdrawn it. */
export const usableData = (query) => (isWithdrawn(query) ? undefined : query.currentData);

export function AwaitingData({ query: { error, isFetching, refetch }, Loading = Spinner }) {
  if (!error || isFetching) return <Loading />;
  if (error.fields && !error.fields.q) return <UnknownFilter fields={error.fields} />;
  return <ErrorState error={error} onRetry={refetch} />;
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
