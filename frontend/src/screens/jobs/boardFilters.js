import { countryOptions, dotted, languageOptions, levelOptions } from '../../utils/names';

export const boardFilters = (t) => [
  { name: 'language', label: t('common.language'), options: languageOptions() },
  { name: 'level', label: t('common.level'), options: levelOptions() },
  { name: 'country', label: t('common.country'), options: countryOptions() },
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
