import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';

export const isFiltered = ({ sort, ...filters }) => Object.values(filters).some(Boolean);

export default function NoMatches({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      message={t('common.noMatches')}
      action={{ title: t('common.clearFilters'), variant: 'outline', onPress: onClear }}
    />
  );
}
