import { RESOURCE_TYPES } from '@chalkbridge/rules/library';
import { useTranslation } from 'react-i18next';
import { languageOptions, levelOptions, optionsOf } from '../../utils/names';
import Column from '../ui/Column';
import ChoiceField from './ChoiceField';
import PickerField from './PickerField';
import TagsField from './TagsField';
import TextField from './TextField';

export default function ResourceFields({ form }) {
  const { t } = useTranslation();
  return (
    <Column gap="l">
      <TextField form={form} name="title" wraps label={t('library.resourceTitle')} />
      <TextField
        form={form}
        name="description"
        label={t('library.description')}
        hint={t('library.descriptionHint')}
        multiline
      />
      <ChoiceField
        form={form}
        name="type"
        label={t('library.type')}
        options={optionsOf(RESOURCE_TYPES, 'library.types')}
      />
      <PickerField
        form={form}
        name="language"
        label={t('common.language')}
        hint={t('library.languageHint')}
        options={languageOptions()}
      />
      <ChoiceField form={form} name="levels" label={t('common.level')} options={levelOptions()} />
      <TagsField form={form} name="tags" />
    </Column>
  );
}
