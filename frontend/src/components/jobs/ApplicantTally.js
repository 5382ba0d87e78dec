import { useTranslation } from 'react-i18next';
import { countApplicants } from '../../utils/jobFacts';
import { dotted } from '../../utils/names';
import Text from '../ui/Text';

export default function ApplicantTally({ job }) {
  const { t } = useTranslation();
  const { submitted } = job.applicantCounts;
  return (
    <Text variant="label" tone={submitted ? 'primary' : 'secondary'}>
      {dotted(
        t('applications.count', { count: countApplicants(job) }),
        submitted && t('applications.newCount', { count: submitted }),
      )}
    </Text>
  );
}
