import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteResourceMutation } from '../../api/library';
import ActionMenu from '../../components/modals/ActionMenu';
import { useFeedback } from '../../context/FeedbackContext';

export default function ResourceMenu({ resource, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();
  const [deleteResource] = useDeleteResourceMutation();

  async function erase() {
    const question = { ...t('library.deleteQuestion', { returnObjects: true }), destructive: true };
    if (!(await confirm(question))) return;
    await deleteResource(resource.id).unwrap();
    toast(t('library.deleted'));
    navigation.goBack();
  }

  return (
    <ActionMenu
      actions={[
        isOwn && {
          title: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: erase,
        },
      ]}
    />
  );
}
