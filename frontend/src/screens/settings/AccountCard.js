import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';

export default function AccountCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { email, emailConfirmed } = useMember();
  return (
    <Card title={t('settings.account')}>
      <Row wrap>
        <Text tone="secondary">{email}</Text>
        {emailConfirmed ? (
          <Badge tone="success" icon="checkmark" label={t('settings.confirmed')} />
        ) : (
          <Badge tone="warning" label={t('settings.unconfirmed')} />
        )}
      </Row>
      {!emailConfirmed && (
        <MenuRow
          icon="mail-unread-outline"
          title={t('settings.confirmAddress')}
          onPress={() => navigate('ConfirmAddress')}
        />
      )}
      <MenuRow
        icon="mail-outline"
        title={t('settings.changeAddress')}
        onPress={() => navigate('ChangeAddress')}
      />
      <MenuRow
        icon="key-outline"
        title={t('settings.changePassword')}
        onPress={() => navigate('ChangePassword')}
      />
      <MenuRow
        icon="ban-outline"
        title={t('blocking.title')}
        onPress={() => navigate('BlockedMembers')}
      />
    </Card>
  );
}
