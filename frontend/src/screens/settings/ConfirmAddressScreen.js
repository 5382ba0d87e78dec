import { useTranslation } from 'react-i18next';
import { useAskToConfirmAddressMutation, useConfirmAddressMutation } from '../../api/identity';
import ResendCodeButton from '../../components/account/ResendCodeButton';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import NarrowScreen from '../../components/ui/NarrowScreen';
import useMember from '../../hooks/useMember';
import AddressCodeForm from './AddressCodeForm';

export default function ConfirmAddressScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useMember();
  const [askToConfirm] = useAskToConfirmAddressMutation();
  const [confirmAddress] = useConfirmAddressMutation();

  if (emailConfirmed) {
    return (
      <NarrowScreen>
        <EmptyState
          icon="checkmark-circle-outline"
          message={t('settings.addressConfirmed', { email })}
          action={{ title: t('common.done'), onPress: navigation.goBack }}
        />
      </NarrowScreen>
    );
  }
  return (
    <NarrowScreen>
      <AddressCodeForm email={email} onRedeem={(proof) => confirmAddress(proof).unwrap()} />
      <ResendCodeButton onResend={() => askToConfirm().unwrap()} />
      <Button
        variant="plain"
        size="small"
        title={t('entry.otherAddress')}
        onPress={() => navigation.replace('ChangeAddress')}
      />
    </NarrowScreen>
  );
}
