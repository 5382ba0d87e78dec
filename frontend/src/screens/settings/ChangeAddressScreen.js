import { addressChangeInput, CODE_MINUTES } from '@chalkbridge/rules/identity';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useAskToChangeAddressMutation, useChangeAddressMutation } from '../../api/identity';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import Button from '../../components/ui/Button';
import NarrowScreen from '../../components/ui/NarrowScreen';
import StepCard from '../../components/ui/StepCard';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';
import { draftChanged, draftDropped } from '../../store/drafts';
import AddressCodeForm from './AddressCodeForm';

// Stored, because a phone short of memory closes the app while its owner reads the mail.
const AWAITED = 'awaitedAddress';

export default function ChangeAddressScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const member = useMember();
  const awaited = useSelector((state) => state.drafts[AWAITED]);
  const [askToChange] = useAskToChangeAddressMutation();
  const [changeAddress] = useChangeAddressMutation();
  const stopWaiting = () => dispatch(draftDropped(AWAITED));
  const form = useForm({
    schema: addressChangeInput,
    defaults: { email: awaited?.email ?? '', password: '' },
    async onSubmit(request) {
      await askToChange(request).unwrap();
      const values = { email: request.email, until: Date.now() + CODE_MINUTES * 60_000 };
      dispatch(draftChanged({ key: AWAITED, values }));
    },
  });

  async function redeem(proof) {
    const account = await changeAddress(proof).unwrap();
    stopWaiting();
    return account;
  }

  if (awaited?.until > Date.now()) {
    return (
      <NarrowScreen>
        <AddressCodeForm email={awaited.email} onRedeem={redeem} />
        <Button
          variant="plain"
          size="small"
          title={t('settings.startAgain')}
          onPress={stopWaiting}
        />
      </NarrowScreen>
    );
  }
  return (
    <NarrowScreen>
      <StepCard
        icon="mail-outline"
        lead={t('settings.changeAddressIntro', { email: member.email })}
      >
        <EmailField form={form} label={t('settings.newAddress')} />
        <PasswordField form={form} name="password" label={t('entry.password')} />
        <SubmitButton whileSuspended form={form} title={t('entry.sendCode')} />
      </StepCard>
    </NarrowScreen>
  );
}
