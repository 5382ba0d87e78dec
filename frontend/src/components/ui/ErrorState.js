import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import EmptyState from './EmptyState';

const ICONS = {
  unreachable: 'cloud-offline-outline',
  timeout: 'time-outline',
  not_found: 'eye-off-outline',
};

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const retry = { title: t('common.retry'), variant: 'outline', onPress: () => onRetry() };
  return (
    <EmptyState
      icon={ICONS[error.code] ?? 'alert-circle-outline'}
      tone="secondary"
      message={describeError(error)}
      action={error.code !== 'not_found' && retry}
    />
  );
}
