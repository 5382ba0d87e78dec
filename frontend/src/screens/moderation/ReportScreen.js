import { reportInput } from '@chalkbridge/rules/moderation';
import { isModerator } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useSendReportMutation } from '../../api/moderation';
import ChoiceField from '../../components/forms/ChoiceField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import NarrowScreen from '../../components/ui/NarrowScreen';
import Notice from '../../components/ui/Notice';
import StepCard from '../../components/ui/StepCard';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';
import { optionsOf } from '../../utils/names';

const USUAL_REASONS = ['spam', 'abuse', 'scam', 'copyright', 'learners', 'impersonation'];

export default function ReportScreen({ route }) {
  const { targetType, id: targetId } = route.params;
  const { t } = useTranslation();
  const exit = useExit();
  const member = useMember();
  const { toast } = useFeedback();
  const [sendReport] = useSendReportMutation();
  const form = useForm({
    schema: reportInput,
    defaults: { usual: [], reason: '' },
    draft: `report:${targetType}:${targetId}`,
    toInput: ({ usual, reason }) => ({
      targetType,
      targetId,
      reason: [...usual.map((name) => t(`report.reasons.${name}`)), reason].join('\n'),
    }),
    async onSubmit(report) {
      await sendReport(report).unwrap();
      // A moderator reports a thing in order to act on it.
      if (isModerator(member)) return exit.replace('Moderation');
      toast(t('report.sent'));
      return exit.goBack();
    },
  });
  return (
    <NarrowScreen>
      <StepCard icon="flag-outline" lead={t('report.intro')}>
        {targetType === 'message' && <Notice message={t('report.onlyThisMessage')} />}
        <ChoiceField
          form={form}
          name="usual"
          label={t('report.whatIsWrong')}
          options={optionsOf(USUAL_REASONS, 'report.reasons')}
        />
        <TextField
          multiline
          form={form}
          name="reason"
          label={t('moderation.reason')}
          hint={t('report.reasonHint')}
        />
        <SubmitButton form={form} title={t('report.send')} />
      </StepCard>
    </NarrowScreen>
  );
}
