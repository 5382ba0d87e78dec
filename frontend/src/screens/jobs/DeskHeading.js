import { APPLICATION_STATUSES } from '@chalkbridge/rules/applications';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SaveAnswerButton from '../../components/files/SaveAnswerButton';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Heading from '../../components/ui/Heading';
import { pillStyles } from '../../components/ui/Pill';
import PillButton from '../../components/ui/PillButton';
import Row from '../../components/ui/Row';
import { countApplicants } from '../../utils/jobFacts';
import { optionsOf } from '../../utils/names';

export default function DeskHeading({ job, searchBox, status, onFilter, onSelectAll }) {
  const { t } = useTranslation();
  const total = countApplicants(job);
  const choices = [
    { label: t('applications.all') },
    ...optionsOf(APPLICATION_STATUSES, 'applications.statuses'),
  ]
    .map((choice) => ({
      ...choice,
      count: choice.value ? (job.applicantCounts[choice.value] ?? 0) : total,
    }))
    .filter(({ value, count }) => count > 0 || value === status);

  return (
    <Column gap="xs">
      <Heading numberOfLines={2}>{job.title}</Heading>
      {total > 0 && (
        <>
          {searchBox}
          <View role="radiogroup" aria-label={t('applications.status')} style={pillStyles.row}>
            {choices.map(({ value, label, count }) => (
              <PillButton
                key={label}
                role="radio"
                title={`${label} ${count}`}
                selected={value === status}
                onPress={() => onFilter(value)}
              />
            ))}
          </View>
          <Row wrap spread>
            <Button
              variant="plain"
              size="small"
              icon="checkmark-done-outline"
              title={t('applications.selectAll')}
              disabled={!onSelectAll}
              onPress={() => onSelectAll()}
            />
            <SaveAnswerButton
              url={`/jobs/${job.id}/applications.csv`}
              name={job.title}
              format="csv"
              variant="plain"
              size="small"
              icon="download-outline"
              title={t('applications.export')}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
