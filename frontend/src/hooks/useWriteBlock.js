import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOnline } from '../store/connection';
import useMember from './useMember';

/** Why the member cannot write just now, as a sentence, or undefined when they can. */
export default function useWriteBlock({ whileSuspended = false, whileOffline = false } = {}) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const member = useMember();
  if (member.status === 'suspended' && !whileSuspended) return t('errors.suspended');
  // Before signing in, trying is the way to retry.
  return online || whileOffline || !member.id ? undefined : t('common.needsConnection');
}
