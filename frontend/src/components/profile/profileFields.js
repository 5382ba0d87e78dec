import { VISIBILITIES } from '@chalkbridge/rules/profiles';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countryOptions, levelOptions } from '../../utils/names';
import ChoiceField from '../forms/ChoiceField';
import LanguagesField from '../forms/LanguagesField';
import PickerField from '../forms/PickerField';
import TextField from '../forms/TextField';
import TileField from '../forms/TileField';

export const VISIBILITY_ICONS = { public: 'earth-outline', connections: 'lock-closed-outline' };

export const useAccountType = (form) => useWatch({ control: form.control, name: 'accountType' });

export function IntroductionFields({ form, onDone }) {
  const { t } = useTranslation();
  const accountType = useAccountType(form);
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label={t('profile.displayName', { context: accountType })}
        autoComplete={accountType === 'organisation' ? 'organization' : 'name'}
        autoCapitalize="words"
        onSubmitEditing={accountType === 'student' ? () => form.setFocus('studyProgramme') : onDone}
      />
      <PickerField
        form={form}
        name="country"
        label={t('common.country')}
        options={countryOptions()}
      />
      {accountType === 'student' && (
        <TextField
          form={form}
          name="studyProgramme"
          label={t('profile.studyProgramme')}
          hint={t('profile.studyProgrammeHint')}
          onSubmitEditing={onDone}
        />
      )}
    </>
  );
}

export function TeachingFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <LanguagesField
        form={form}
        name="languages"
        label={t('profile.languages')}
        hint={t('profile.languagesHint')}
      />
      <ChoiceField
        form={form}
        name="levels"
        label={t('profile.levels')}
        hint={t('profile.levelsHint')}
        options={levelOptions()}
      />
    </>
  );
}

export function VisibilityField({ form }) {
  const { t } = useTranslation();
  const options = VISIBILITIES.map((value) => ({
    value,
    icon: VISIBILITY_ICONS[value],
    label: t(`profile.visibilities.${value}.label`),
    detail: t(`profile.visibilities.${value}.detail`),
  }));
  return (
    <TileField form={form} name="visibility" label={t('profile.visibility')} options={options} />
  );
}
