import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { personName } from '../../utils/names';
import { formatDateTime } from '../../utils/time';
import { describeEnd } from './describeEnd';
import TargetHeading from './TargetHeading';

const ICONS = {
  hide: { name: 'eye-off-outline', tone: 'warning' },
  restore: { name: 'eye-outline', tone: 'success' },
  dismiss: { name: 'checkmark-outline' },
  suspend: { name: 'hand-left-outline', tone: 'danger' },
  lift: { name: 'lock-open-outline', tone: 'success' },
  verify: { name: 'shield-checkmark-outline', tone: 'primary' },
  unverify: { name: 'shield-outline' },
};

export default function LogEntryCard({ item }) {
  const { t } = useTranslation();
  const { action, moderator, member, parentId, reason, until, createdAt } = item;
  return (
    <Card role="article">
      <TargetHeading person={member} target={item} parentId={parentId} />
      <Row top>
        <Icon inText {...ICONS[action]} />
        <Column grow gap="xs">
          <Text>{t(`moderation.logged.${action}`, { name: personName(moderator) })}</Text>
          {action === 'suspend' && <Text tone="secondary">{describeEnd(until)}</Text>}
          {Boolean(reason) && <Text tone="secondary">{t('suspension.reason', { reason })}</Text>}
          <Text variant="meta" tone="secondary">
            {formatDateTime(createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
