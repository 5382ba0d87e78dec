import { USUAL_LANGUAGES } from '@chalkbridge/rules/vocabulary';
import { useTranslation } from 'react-i18next';
import useField from '../../hooks/useField';
import { languageOptions } from '../../utils/names';
import Pill from '../ui/Pill';
import Select from '../ui/Select';
import ChoiceField from './ChoiceField';

/** The usual languages are one tap away, and the picker holds all the others. */
export default function LanguagesField({ form, name, ...props }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, name);
  const isShown = (option) =>
    USUAL_LANGUAGES.includes(option.value) || value.includes(option.value);
  return (
    <ChoiceField form={form} name={name} options={languageOptions().filter(isShown)} {...props}>
      <Select
        label={t('common.otherLanguage')}
        blank={t('common.choose')}
        options={languageOptions().filter((option) => !isShown(option))}
        onChange={(code) => code && onChange([...value, code])}
      >
        <Pill label={t('common.otherLanguage')} icon="chevron-down" />
      </Select>
    </ChoiceField>
  );
}
