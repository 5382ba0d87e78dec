import { useTranslation } from 'react-i18next';
import { useSaveProfileMutation } from '../../api/profiles';
import WriteButton from '../../components/forms/WriteButton';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';

export default function AccountTypeOffer() {
  const { t } = useTranslation();
  const { profile } = useMember();
  const [saveProfile] = useSaveProfileMutation();
  return (
    <Card tinted>
      <Text>{t('applications.changeType')}</Text>
      {['teacher', 'student'].map((accountType) => (
        <WriteButton
          key={accountType}
          variant="outline"
          title={t(`applications.become.${accountType}`)}
          onPress={() => saveProfile({ ...profile, accountType }).unwrap()}
        />
      ))}
    </Card>
  );
}
