import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { chooseLocale } from '../../store/accountLocale';
import Segments from '../ui/Segments';

// Each is named in itself, for someone who cannot read the current one.
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'vi', label: 'Tiếng Việt' },
];

export default function LocaleSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const locale = useSelector((state) => state.preferences.locale);
  return (
    <Segments
      isSetting
      label={t('settings.appLanguage')}
      options={OPTIONS}
      value={locale}
      onChange={(chosen) => dispatch(chooseLocale(chosen))}
    />
  );
}
