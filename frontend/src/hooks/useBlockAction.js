import { useTranslation } from 'react-i18next';
import { useSetBlockedMutation } from '../api/network';
import { useFeedback } from '../context/FeedbackContext';
import { personName } from '../utils/names';

/** A menu's Block, which asks first, or its Unblock for someone who `isBlocked`. */
export default function useBlockAction(person, isBlocked = false) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const [setBlocked] = useSetBlockedMutation();
  if (!person) return undefined;
  const { userId } = person;
  const name = personName(person);

  async function block() {
    const confirmed = await confirm({
      title: t('blocking.question', { name }),
      message: t('blocking.warning'),
      confirmLabel: t('blocking.block'),
      destructive: true,
    });
    if (!confirmed) return;
    await setBlocked({ userId, blocked: true }).unwrap();
    toast(t('blocking.blocked', { name }));
  }

  async function unblock() {
    await setBlocked({ userId, blocked: false }).unwrap();
    toast(t('blocking.unblocked', { name }));
  }

  return isBlocked
    ? { title: t('blocking.unblock'), icon: 'lock-open-outline', onPress: unblock }
    : { title: t('blocking.block'), icon: 'ban-outline', destructive: true, onPress: block };
}
