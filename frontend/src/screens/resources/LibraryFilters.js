import { MAX_UNIT, proficienciesFor, proficiencyName, SKILLS } from '@chalkbridge/rules/catalogue';
import { RESOURCE_SORTS, RESOURCE_TYPES } from '@chalkbridge/rules/library';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextbookInput from '../../components/forms/TextbookInput';
import Filters from '../../components/lists/Filters';
import { languageFilter, levelFilter, sortFilter } from '../../components/lists/usualFilters';
import Input from '../../components/ui/Input';
import useMember from '../../hooks/useMember';
import { optionsOf } from '../../utils/names';
import { proficiencyOptions, unitName } from '../../utils/resourceFacts';

/** Half a name would match no resource, so typing only narrows the books to choose from. */
function TextbookFilter({ label, value, onChange, language }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value ?? '');
  return (
    <TextbookInput
      label={label}
      icon="search-outline"
      language={language}
      value={typed}
      onChangeText={setTyped}
      chosen={value}
      onChoose={onChange}
      noneFound={t('catalogue.noTextbook')}
    />
  );
}

function UnitFilter({ label, value = '', onChange }) {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={t('catalogue.unitPrompt')}
      maxLength={MAX_UNIT}
      value={value}
      onChangeText={onChange}
    />
  );
}

const onOneScale = (filters) =>
  filters.language && !proficienciesFor(filters.language).includes(filters.proficiency)
    ? { ...filters, proficiency: undefined }
    : filters;

export default function LibraryFilters({ value, onChange }) {
  const { t } = useTranslation();
  const { q, language } = value;
  const ownLanguages = useMember().profile.languages;

  const catalogue = [
    {
      name: 'proficiency',
      options: proficiencyOptions(language ? [language] : ownLanguages),
      describe: proficiencyName,
    },
    { name: 'skill', options: optionsOf(SKILLS, 'catalogue.skills') },
    { name: 'textbook', control: (filter) => <TextbookFilter {...filter} language={language} /> },
    { name: 'unit', control: (filter) => <UnitFilter {...filter} />, describe: unitName },
  ];
  const filters = [
    { name: 'type', label: t('library.type'), options: optionsOf(RESOURCE_TYPES, 'library.types') },
    languageFilter(),
    levelFilter(),
    ...catalogue.map((one) => ({ ...one, label: t(`catalogue.${one.name}`), tucked: true })),
    sortFilter('library', RESOURCE_SORTS, q),
  ];

  return (
    <Filters
      searchLabel={t('library.search')}
      filters={filters}
      value={value}
      onChange={(next) => onChange(onOneScale(next))}
    />
  );
}
