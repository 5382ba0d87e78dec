import { countryFilter, languageFilter, levelFilter } from '../../components/lists/usualFilters';
import useFilters from '../../hooks/useFilters';
import { dotted } from '../../utils/names';

export const useBoardFilters = () =>
  useFilters(['q', 'language', 'level', 'country'], ['remote', 'openToNewTeachers']);

export const boardFilters = (t) => [
  languageFilter(),
  levelFilter(),
  countryFilter(),
  { name: 'remote', label: t('jobs.remote') },
  { name: 'openToNewTeachers', label: t('jobs.openToNewTeachers') },
];

/** "“IELTS” · English · Remote" */
export function describeFilters(filters, t) {
  const chosen = boardFilters(t)
    .filter(({ name }) => filters[name])
    .map(
      ({ name, label, options }) =>
        options?.find(({ value }) => value === filters[name]).label ?? label,
    );
  return dotted(filters.q && `“${filters.q}”`, ...chosen) || t('jobs.alerts.everything');
}
