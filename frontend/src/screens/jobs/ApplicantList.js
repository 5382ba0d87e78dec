import { APPLICATION_STATUSES, MAX_REVIEWED_AT_ONCE } from '@chalkbridge/rules/applications';
import { MAX_PAGE_SIZE } from '@chalkbridge/rules/paging';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicantsInfiniteQuery, useJobQuery } from '../../api/jobs';
import NoMatches from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import { usableData } from '../../components/lists/queryState';
import SearchFilter from '../../components/lists/SearchFilter';
import EmptyState from '../../components/ui/EmptyState';
import useFilters from '../../hooks/useFilters';
import useView from '../../hooks/useView';
import { itemsOf } from '../../utils/pages';
import ApplicantRow from './ApplicantRow';
import DeskHeading from './DeskHeading';
import SelectionBar from './SelectionBar';

export default function ApplicantList({ jobId, openId, onOpen }) {
  const { t } = useTranslation();
  const [status, setStatus] = useView('status', [undefined, ...APPLICATION_STATUSES]);
  const [filters, setFilters] = useFilters(['q']);
  const [ticked, setTicked] = useState([]);
  const job = usableData(useJobQuery(jobId));
  // Large pages, so that "Select all" usually means everyone.
  const query = useApplicantsInfiniteQuery({ ...filters, jobId, status, limit: MAX_PAGE_SIZE });

  const selectable = itemsOf(usableData(query))
    .filter((application) => application.status !== 'withdrawn')
    .map(({ id }) => id);
  // Whoever has left the list is no longer selected, so nobody is changed out of sight.
  const selected = selectable.filter((id) => ticked.includes(id)).slice(0, MAX_REVIEWED_AT_ONCE);
  const toggle = useCallback(
    (id) => setTicked((ids) => (ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id])),
    [],
  );

  function filterBy(wanted) {
    setStatus(wanted);
    setTicked([]);
  }

  function showEveryone() {
    setFilters({});
    filterBy();
  }

  return (
    <>
      <PagedList
        query={query}
        header={
          job?.applicantCounts && (
            <DeskHeading
              job={job}
              searchBox={
                <SearchFilter
                  label={t('applications.search')}
                  value={filters}
                  onChange={setFilters}
                />
              }
              status={status}
              onFilter={filterBy}
              onSelectAll={selectable.length > 0 && (() => setTicked(selectable))}
            />
          )
        }
        renderItem={(application) => (
          <ApplicantRow
            application={application}
            isOpen={application.id === openId}
            isSelected={selected.includes(application.id)}
            onToggle={toggle}
            onOpen={onOpen}
          />
        )}
        empty={
          filters.q ? (
            <NoMatches onClear={showEveryone} />
          ) : (
            <EmptyState
              icon="people-outline"
              message={t(status ? 'applications.noneWithStatus' : 'applications.noneReceived')}
              action={
                status && {
                  title: t('common.clearFilters'),
                  variant: 'outline',
                  onPress: showEveryone,
                }
              }
            />
          )
        }
      />
      {selected.length > 0 && (
        <SelectionBar jobId={jobId} ids={selected} onClear={() => setTicked([])} />
      )}
    </>
  );
}
