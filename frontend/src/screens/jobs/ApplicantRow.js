import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import StatusBadge from '../../components/jobs/StatusBadge';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import Checkbox from '../../components/ui/Checkbox';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { space } from '../../styles/tokens';
import { personName } from '../../utils/names';
import { timeAgo } from '../../utils/time';

function ApplicantRow({ application, isOpen, isSelected, onToggle, onOpen }) {
  const { t } = useTranslation();
  const { id, applicant, status, note, createdAt } = application;
  return (
    <Card tinted={isOpen} style={styles.card}>
      <Checkbox
        checked={isSelected}
        label={t('applications.select', { name: personName(applicant) })}
        disabled={status === 'withdrawn'}
        onPress={() => onToggle(id)}
      />
      <Touchable aria-current={isOpen} onPress={() => onOpen(id)} style={styles.person}>
        <Avatar person={applicant} size={40} />
        <Column grow gap="xs">
          <Text variant="label" numberOfLines={2}>
            {personName(applicant)}
          </Text>
          <Row wrap>
            <StatusBadge status={status} />
            <Text variant="meta" tone="secondary">
              {timeAgo(createdAt)}
            </Text>
          </Row>
          {note !== '' && (
            <Text variant="meta" tone="secondary" numberOfLines={1}>
              {t('applications.noteLine', { note })}
            </Text>
          )}
        </Column>
      </Touchable>
    </Card>
  );
}

// Ticking one applicant must not redraw eighty on a slow phone.
export default memo(ApplicantRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.xs,
    paddingEnd: space.s,
  },
});
