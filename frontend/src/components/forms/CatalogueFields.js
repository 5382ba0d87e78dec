import { LICENCES, proficienciesFor, SKILLS } from '@chalkbridge/rules/catalogue';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useField from '../../hooks/useField';
import { optionsOf } from '../../utils/names';
import { proficiencyOptions } from '../../utils/resourceFacts';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import MenuRow from '../ui/MenuRow';
import PillChoices from '../ui/PillChoices';
import ChoiceField from './ChoiceField';
import Field from './Field';
import PickerField from './PickerField';
import TextbookInput from './TextbookInput';
import TextField from './TextField';

export const UNCATALOGUED = {
  proficiency: null,
  skills: [],
  textbook: null,
  unit: null,
  licence: 'classroom',
};

const isCatalogued = (values) =>
  Object.entries(UNCATALOGUED).some(([name, blank]) => `${values[name]}` !== `${blank}`);

function TextbookField({ form, language }) {
  const { t } = useTranslation();
  const { value, onChange, onBlur, ref, error } = useField(form, 'textbook');
  return (
    <Field label={t('catalogue.textbook')} error={error}>
      <TextbookInput
        ref={ref}
        label={t('catalogue.textbook')}
        language={language}
        value={value ?? ''}
        chosen={value}
        invalid={error}
        onChangeText={onChange}
        onChoose={(name) => onChange(name ?? value)}
        onBlur={onBlur}
      />
    </Field>
  );
}

/** A resource's optional details. They take one row until the member asks for them. */
export default function CatalogueFields({ form }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(() => isCatalogued(form.getValues()));
  const [language, licence] = useWatch({ control: form.control, name: ['language', 'licence'] });
  const { value: proficiency, onChange: setProficiency, error } = useField(form, 'proficiency');

  const isOffScale = proficiency && !proficienciesFor(language).includes(proficiency);
  useEffect(() => {
    if (isOffScale) setProficiency(null);
  }, [isOffScale, setProficiency]);

  if (!open) {
    return (
      <MenuRow
        icon="pricetags-outline"
        title={t('catalogue.add')}
        detail={t('catalogue.addHint')}
        trailing={<Icon name="chevron-down" size={18} />}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Column gap="l">
      <Field label={t('catalogue.proficiency')} error={error}>
        <PillChoices
          label={t('catalogue.proficiency')}
          options={proficiencyOptions([language])}
          value={proficiency}
          onChange={setProficiency}
        />
      </Field>
      <ChoiceField
        form={form}
        name="skills"
        label={t('catalogue.skill')}
        options={optionsOf(SKILLS, 'catalogue.skills')}
      />
      <TextbookField form={form} language={language} />
      <TextField
        form={form}
        name="unit"
        label={t('catalogue.unit')}
        placeholder={t('catalogue.unitPrompt')}
      />
      <PickerField
        form={form}
        name="licence"
        label={t('catalogue.licence')}
        hint={t(`catalogue.licenceTerms.${licence}`)}
        options={optionsOf(LICENCES, 'catalogue.licences')}
      />
    </Column>
  );
}
