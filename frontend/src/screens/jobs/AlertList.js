import { useTranslation } from 'react-i18next';
import { useJobAlertsInfiniteQuery, useRemoveJobAlertMutation } from '../../api/jobs';
import WriteButton from '../../components/forms/WriteButton';
import PagedList from '../../components/lists/PagedList';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { describeFilters } from './boardFilters';

function AlertCard({ alert }) {
  const { t } = useTranslation();
  const [removeAlert] = useRemoveJobAlertMutation();
  const name = describeFilters(alert.filters, t);
  return (
    <Card>
      <Row gap="m">
        <IconDisc name="notifications-outline" />
        <Column grow>
          <Text variant="label">{name}</Text>
        </Column>
        <WriteButton
          variant="plain"
          size="small"
          title={t('jobs.alerts.remove')}
          label={t('common.removeItem', { name })}
          onPress={() => removeAlert(alert.id).unwrap()}
        />
      </Row>
    </Card>
  );
}

export default function AlertList({ switcher, onBrowse }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useJobAlertsInfiniteQuery()}
      header={switcher}
      renderItem={(alert) => <AlertCard alert={alert} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          message={t('jobs.alerts.empty')}
          action={{ title: t('jobs.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
