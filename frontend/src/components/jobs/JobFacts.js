import { useTranslation } from 'react-i18next';
import { describePay, locationOf } from '../../utils/jobFacts';
import { audienceOf } from '../../utils/resourceFacts';
import { formatDate } from '../../utils/time';
import Badge from '../ui/Badge';
import Column from '../ui/Column';
import Fact from '../ui/Fact';
import Row from '../ui/Row';
import StatusBadge from './StatusBadge';

export default function JobFacts({ job }) {
  const { t } = useTranslation();
  const pay = describePay(job);
  const isClosed = job.status === 'closed';
  return (
    <Column>
      <Column gap="xs">
        {pay && (
          <Fact icon="cash-outline" variant="label" tone="success">
            {pay}
          </Fact>
        )}
        <Fact icon="location-outline">{locationOf(job)}</Fact>
        <Fact icon="school-outline">{audienceOf(job)}</Fact>
        <Fact icon="calendar-outline">{t('jobs.applyBy', { date: formatDate(job.deadline) })}</Fact>
      </Column>
      {(isClosed || job.myApplication || job.remote || job.openToNewTeachers) && (
        <Row wrap gap="xs">
          {isClosed && <Badge tone="danger" icon="lock-closed-outline" label={t('jobs.closed')} />}
          {job.myApplication && <StatusBadge isMine status={job.myApplication.status} />}
          {job.remote && <Badge label={t('jobs.remote')} />}
          {job.openToNewTeachers && <Badge label={t('jobs.openToNewTeachers')} />}
        </Row>
      )}
    </Column>
  );
}
