import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/modals/ActionMenu';
import { useFeedback } from '../../context/FeedbackContext';
import useMember from '../../hooks/useMember';
import useReportAction from '../../hooks/useReportAction';

/** The menu of a resource, comment or collection: Edit and Delete for its author, Report for others. */
export default function ContentMenu({ kind, id, authorId, label, share = [], onEdit, onDelete }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const isMine = useMember().id === authorId;
  const report = useReportAction({ targetType: kind, targetId: id, authorId });

  async function erase() {
    const { done, ...question } = t(`library.deleting.${kind}`, { returnObjects: true });
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })))
      return;
    await onDelete();
    toast(done);
  }

  const own = [
    { title: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    { title: t('common.delete'), icon: 'trash-outline', destructive: true, onPress: erase },
  ];
  return <ActionMenu label={label} actions={[...share, ...(isMine ? own : [report])]} />;
}
