import { useTranslation } from 'react-i18next';
import { useApplicantsInfiniteQuery } from '../../api/jobs';
import Button from '../../components/ui/Button';
import { itemsOf } from '../../utils/pages';

/** Leads on to an application that nobody has opened, so a long pile needs no trips to the list. */
export default function NextApplicantButton({ application: { id, jobId }, onOpen }) {
  const { t } = useTranslation();
  // Two, because this one may still count as new.
  const { data } = useApplicantsInfiniteQuery({ jobId, status: 'submitted', limit: 2 });
  const next = itemsOf(data).find((other) => other.id !== id);
  if (!next) return null;
  return (
    <Button
      variant="plain"
      size="small"
      icon="chevron-forward"
      title={t('applications.nextNew')}
      onPress={() => onOpen(next.id)}
    />
  );
}
