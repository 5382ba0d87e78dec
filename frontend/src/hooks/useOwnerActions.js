import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';

/** Edit and Delete for an `ActionMenu`. `deleting` is the key of the strings `{ title, message, done }`. */
export default function useOwnerActions({ deleting, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();

  async function remove() {
    const { done, ...question } = t(deleting, { returnObjects: true });
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })))
      return;
    await onDelete();
    toast(done);
  }

  return [
    { title: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    { title: t('common.delete'), icon: 'trash-outline', destructive: true, onPress: remove },
  ];
}
