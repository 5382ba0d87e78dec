import { workshopInput } from '@chalkbridge/rules/workshops';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/forms/DateField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import LanguagesField from '../../components/forms/LanguagesField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Column from '../../components/ui/Column';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import StepCard from '../../components/ui/StepCard';
import useForm from '../../hooks/useForm';
import { zoneAt } from '../../utils/workshopFacts';

const defaultsFrom = ({
  title = '',
  description = '',
  startsAt = null,
  durationMin = 60,
  capacity = 30,
  joinUrl = '',
  languages = [],
}) => ({
  title,
  description,
  startsAt,
  durationMin: String(durationMin),
  capacity: String(capacity),
  joinUrl,
  languages,
});

// Anything but digits stays text and is refused, since "1.000" is a thousand in Vietnamese.
function asCount(typed) {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : digits;
}

const toInput = (values) => ({
  ...values,
  durationMin: asCount(values.durationMin),
  capacity: asCount(values.capacity),
});

export default function WorkshopForm({ workshop = {}, draft, submitTitle, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: workshopInput,
    defaults: defaultsFrom(workshop),
    toInput,
    draft,
    onSubmit,
  });
  const [now] = useState(() => new Date().toISOString());
  const startsAt = useWatch({ control: form.control, name: 'startsAt' });
  const field = (name) => ({ form, name, label: t(`workshops.form.${name}`) });

  return (
    <Column gap="m">
      <StepCard>
        <TextField wraps {...field('title')} />
        <TextField {...field('description')} multiline />
        {workshop.registeredCount > 0 && <Notice message={t('workshops.form.moveWarning')} />}
        <DateField
          {...field('startsAt')}
          withTime
          min={now}
          hint={t('workshops.form.startsHint', { zone: zoneAt(startsAt || now) })}
        />
        <Row top gap="m">
          {['durationMin', 'capacity'].map((name) => (
            <Column key={name} grow>
              <TextField {...field(name)} inputMode="numeric" />
            </Column>
          ))}
        </Row>
        <TextField
          {...field('joinUrl')}
          hint={t('workshops.form.joinUrlHint')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <LanguagesField {...field('languages')} hint={t('workshops.form.languagesHint')} />
      </StepCard>
      <Column>
        <SubmitButton form={form} title={submitTitle} />
        <DiscardDraftButton draft={draft} onDiscarded={navigation.goBack} />
      </Column>
    </Column>
  );
}
