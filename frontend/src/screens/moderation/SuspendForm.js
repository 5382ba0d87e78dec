import { suspensionInput } from '@chalkbridge/rules/moderation';
import { addDays } from 'date-fns/addDays';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckField from '../../components/forms/CheckField';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/modals/Sheet';
import useForm from '../../hooks/useForm';
import { optionsOf, personName } from '../../utils/names';

const DAYS = { day: 1, week: 7, month: 30 };
const PERIODS = [...Object.keys(DAYS), 'date', 'open'];

function endOf({ period, until }) {
  if (period === 'open') return null;
  // A date left blank must be asked for, not taken as "no end".
  return period === 'date' ? (until ?? '') : addDays(new Date(), DAYS[period]).toISOString();
}

export default function SuspendForm({ report, canHide, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: suspensionInput,
    defaults: { reason: '', period: 'week', until: null, hide: canHide },
    draft: `suspension:${report.id}`,
    toInput: (values) => ({ ...values, until: endOf(values) }),
    onSubmit: (terms) => onSubmit(terms).then(onClose),
  });
  const period = useWatch({ control: form.control, name: 'period' });
  return (
    <Sheet
      title={t('moderation.suspendWho', { name: personName(report.author) })}
      onClose={onClose}
    >
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('moderation.reason')}
        hint={t('moderation.suspendHint')}
      />
      <ChoiceField
        form={form}
        name="period"
        label={t('moderation.howLong')}
        options={optionsOf(PERIODS, 'moderation.periods')}
      />
      {period === 'date' && (
        <DateField withTime form={form} name="until" label={t('moderation.ends')} />
      )}
      {canHide && <CheckField form={form} name="hide" label={t('moderation.alsoHide')} />}
      <SubmitButton form={form} variant="danger" title={t('moderation.actions.suspend')} />
    </Sheet>
  );
}
