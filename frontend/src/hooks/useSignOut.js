import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFeedback } from '../context/FeedbackContext';
import { signOut } from '../store/account';

/** Asks first, because signing out clears what the account keeps on this device. */
export default function useSignOut() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const dispatch = useDispatch();
  return async () => {
    const confirmed = await confirm({
      title: t('settings.signOutQuestion'),
      message: t('settings.signOutWarning'),
      confirmLabel: t('settings.signOut'),
      destructive: true,
    });
    if (confirmed) await dispatch(signOut());
  };
}
