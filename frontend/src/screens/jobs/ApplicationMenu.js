import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeApplicationMutation } from '../../api/jobs';
import ActionMenu from '../../components/modals/ActionMenu';
import { useFeedback } from '../../context/FeedbackContext';

export default function ApplicationMenu({ application: { id, jobId, jobTitle, status }, isMine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const [changeApplication] = useChangeApplicationMutation();

  async function withdraw() {
    const question = {
      ...t('applications.withdrawQuestion', { returnObjects: true }),
      destructive: true,
    };
    if (await confirm(question)) await changeApplication({ id, status: 'withdrawn' }).unwrap();
  }

  return (
    <ActionMenu
      actions={[
        jobTitle && {
          title: t('applications.seeJob'),
          icon: 'briefcase-outline',
          readOnly: true,
          onPress: () => navigation.navigate('Job', { id: jobId }),
        },
        isMine &&
          status !== 'withdrawn' && {
            title: t('applications.withdraw'),
            icon: 'arrow-undo-outline',
            destructive: true,
            onPress: withdraw,
          },
      ]}
    />
  );
}
