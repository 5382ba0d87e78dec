import useFilters from '../../hooks/useFilters';

export default function useLibraryFilters() {
  return useFilters([
    'q',
    'type',
    'language',
    'level',
    'proficiency',
    'skill',
    'textbook',
    'unit',
    'sort',
  ]);
}
