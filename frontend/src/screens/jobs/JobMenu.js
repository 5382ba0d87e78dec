import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCloseJobMutation } from '../../api/jobs';
import ActionMenu from '../../components/modals/ActionMenu';
import { useFeedback } from '../../context/FeedbackContext';
import useReportAction from '../../hooks/useReportAction';
import useShareActions from '../../hooks/useShareActions';

export default function JobMenu({ job: { id, title, orgId, status, hidden }, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const [closeJob] = useCloseJobMutation();
  const report = useReportAction({ targetType: 'job', targetId: id, authorId: orgId });
  const share = useShareActions({ kind: 'job', id, title, isShareable: !hidden });

  async function close() {
    if (await confirm(t('jobs.closeQuestion', { returnObjects: true })))
      await closeJob(id).unwrap();
  }

  return (
    <ActionMenu
      actions={[
        ...share,
        isOwn && {
          title: t('common.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EditJob', { id }),
        },
        isOwn &&
          status === 'open' && {
            title: t('jobs.close'),
            icon: 'lock-closed-outline',
            onPress: close,
          },
        report,
      ]}
    />
  );
}
