import { canHostWorkshops } from '@chalkbridge/rules/permissions';
import { statusNow } from '@chalkbridge/rules/workshops';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEditWorkshopMutation } from '../../api/workshops';
import ActionMenu from '../../components/modals/ActionMenu';
import { useFeedback } from '../../context/FeedbackContext';
import useMember from '../../hooks/useMember';
import useReportAction from '../../hooks/useReportAction';
import useShareActions from '../../hooks/useShareActions';

export default function WorkshopMenu({ workshop }) {
  const { t } = useTranslation();
  const { id, title, hostId, hidden } = workshop;
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const member = useMember();
  const [editWorkshop] = useEditWorkshopMutation();
  const report = useReportAction({ targetType: 'workshop', targetId: id, authorId: hostId });
  const share = useShareActions({ kind: 'workshop', id, title, isShareable: !hidden });
  const isHost = member.id === hostId;
  const isEditable = isHost && statusNow(workshop) === 'scheduled';

  async function cancel() {
    const confirmed = await confirm({
      title: t('workshops.cancelQuestion'),
      message: t('workshops.cancelWarning'),
      confirmLabel: t('workshops.cancel'),
      cancelLabel: t('workshops.keep'),
      destructive: true,
    });
    if (confirmed) await editWorkshop({ id, status: 'cancelled' }).unwrap();
  }

  const actions = [
    ...share,
    isEditable && {
      title: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditWorkshop', { id }),
    },
    isHost &&
      canHostWorkshops(member) && {
        title: t('workshops.hostAgain'),
        icon: 'repeat-outline',
        onPress: () => navigation.navigate('NewWorkshop', { likeId: id }),
      },
    isEditable && {
      title: t('workshops.cancel'),
      icon: 'close-circle-outline',
      destructive: true,
      onPress: cancel,
    },
    report,
  ];
  return <ActionMenu actions={actions} />;
}
