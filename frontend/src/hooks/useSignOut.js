import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFeedback } from '../context/FeedbackContext';
import { signOut } from '../store/account';
import { selectOutbox } from '../store/chat/slice';

/** Asks first, because signing out clears what the account keeps on this device. */
export default function useSignOut() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const dispatch = useDispatch();
  const count = useSelector(selectOutbox).length;
  const unsent = count > 0 ? `${t('chat.unsentAtSignOut', { count })}\n\n` : '';
  return async () => {
    const confirmed = await confirm({
      title: t('settings.signOutQuestion'),
      message: unsent + t('settings.signOutWarning'),
      confirmLabel: t('settings.signOut'),
      destructive: true,
    });
    if (confirmed) await dispatch(signOut());
  };
}
