import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useJobAlertsInfiniteQuery, useRemoveJobAlertMutation } from '../../api/jobs';
import WriteButton from '../../components/forms/WriteButton';
import PagedList from '../../components/lists/PagedList';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import useRoomForText from '../../hooks/useRoomForText';
import { TOUCH_SIZE } from '../../styles/tokens';
import { describeFilters, useBoardFilters } from './boardFilters';

function AlertCard({ alert, onBrowse }) {
  const { t } = useTranslation();
  const [removeAlert] = useRemoveJobAlertMutation();
  const name = describeFilters(alert.filters, t);
  const [, setFilters] = useBoardFilters();

  function showMatches() {
    setFilters(alert.filters);
    onBrowse();
  }

  return (
    <Card>
      <Row wrap gap="m">
        <IconDisc name="notifications-outline" />
        <Touchable onPress={showMatches} style={[styles.name, useRoomForText(100)]}>
          <Text variant="label">{name}</Text>
          <Text variant="meta" tone="primary">
            {t('jobs.alerts.showMatches')}
          </Text>
        </Touchable>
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
      renderItem={(alert) => <AlertCard alert={alert} onBrowse={onBrowse} />}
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

const styles = StyleSheet.create({
  name: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
