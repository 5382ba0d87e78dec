import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';

const ICON = 'shield-checkmark';

export default function VerifiedMark({ labelled }) {
  const label = useTranslation().t('moderation.verified');
  if (labelled) return <Badge tone="primary" icon={ICON} label={label} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={ICON} size={16} tone="primary" />
    </View>
  );
}
