import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Marks what a moderator has hidden. `explained` adds who can still see it. */
export default function HiddenLabel({ explained }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Badge tone="warning" icon="eye-off-outline" label={t('common.hidden')} />
      {explained && (
        <Text variant="meta" tone="secondary">
          {t('moderation.hiddenMeaning')}
        </Text>
      )}
    </Row>
  );
}
