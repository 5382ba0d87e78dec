import { ACCOUNT_TYPES } from '@chalkbridge/rules/profiles';
import { useTranslation } from 'react-i18next';
import TileField from '../../components/forms/TileField';
import { useAccountType } from '../../components/profile/profileFields';
import Notice from '../../components/ui/Notice';

const LOOKS = {
  teacher: { icon: 'easel-outline', tone: 'primary' },
  student: { icon: 'school-outline', tone: 'success' },
  organisation: { icon: 'business-outline', tone: 'info' },
  enthusiast: { icon: 'heart-outline', tone: 'danger' },
};

export default function AccountTypeTiles({ form }) {
  const { t } = useTranslation();
  const accountType = useAccountType(form);
  const options = ACCOUNT_TYPES.map((value) => ({
    value,
    label: t(`accountTypes.${value}`),
    detail: t(`onboarding.types.${value}`),
    ...LOOKS[value],
  }));
  return (
    <>
      <TileField
        grid
        form={form}
        name="accountType"
        label={t('profile.accountType')}
        options={options}
      />
      {accountType === 'organisation' && <Notice message={t('profile.organisationNote')} />}
    </>
  );
}
