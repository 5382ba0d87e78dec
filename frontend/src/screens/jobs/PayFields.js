import { CURRENCIES, PAY_PERIODS, payAmount, payProblem } from '@chalkbridge/rules/pay';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import PickerField from '../../components/forms/PickerField';
import TextField from '../../components/forms/TextField';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useRoomForText from '../../hooks/useRoomForText';
import { describePay } from '../../utils/jobFacts';
import { optionsOf } from '../../utils/names';

const AMOUNTS = ['payMin', 'payMax'];
const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

function usePayPreview({ control }) {
  const [payCurrency, payPeriod, ...typed] = useWatch({
    control,
    name: ['payCurrency', 'payPeriod', ...AMOUNTS],
  });
  const [min, max] = typed.map((text) => payAmount.safeParse(text));
  const pay = { payMin: min.data, payMax: max.data, payCurrency, payPeriod };
  return min.success && max.success && !payProblem(pay) && describePay(pay);
}

export default function PayFields({ form }) {
  const { t } = useTranslation();
  const pay = usePayPreview(form);
  const half = useRoomForText(110);
  return (
    <Column gap="l">
      <Row top wrap gap="m">
        {AMOUNTS.map((name) => (
          <Column key={name} style={half}>
            <TextField form={form} name={name} label={t(`jobs.${name}`)} inputMode="decimal" />
          </Column>
        ))}
      </Row>
      <PickerField
        form={form}
        name="payCurrency"
        label={t('jobs.currency')}
        options={CURRENCY_OPTIONS}
      />
      <ChoiceField
        form={form}
        name="payPeriod"
        label={t('jobs.payPeriod')}
        options={optionsOf(PAY_PERIODS, 'jobs.payPeriods')}
      />
      {pay && <Text tone="success">{t('jobs.payPreview', { pay })}</Text>}
    </Column>
  );
}
