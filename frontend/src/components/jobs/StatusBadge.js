import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';

export const STATUS_LOOKS = {
  submitted: { icon: 'mail-outline', tone: 'primary' },
  viewed: { icon: 'eye-outline', tone: 'secondary' },
  shortlisted: { icon: 'star-outline', tone: 'warning' },
  hired: { icon: 'checkmark-circle-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  withdrawn: { icon: 'arrow-undo-outline' },
};

/** What the applicant has sent is, to the organisation, new. */
export default function StatusBadge({ status, isMine }) {
  const { t } = useTranslation();
  const label =
    isMine && status === 'submitted'
      ? t('applications.sent')
      : t(`applications.statuses.${status}`);
  return <Badge {...STATUS_LOOKS[status]} label={label} />;
}
