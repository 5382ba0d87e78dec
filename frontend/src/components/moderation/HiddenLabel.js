import { isModerator } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useContactQuery } from '../../api/privacy';
import useMember from '../../hooks/useMember';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import Text from '../ui/Text';

function Meaning() {
  const { t } = useTranslation();
  const operator = useContactQuery(undefined, { skip: isModerator(useMember()) }).data;
  return (
    <Text variant="meta" tone="secondary" selectable>
      {t('moderation.hiddenMeaning')} {operator && t('suspension.contact', { ...operator })}
    </Text>
  );
}

/** Marks what a moderator has hidden. `explained` adds who can still see it, and where to appeal. */
export default function HiddenLabel({ explained }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Badge tone="warning" icon="eye-off-outline" label={t('common.hidden')} />
      {explained && <Meaning />}
    </Row>
  );
}
