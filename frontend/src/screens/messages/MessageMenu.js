import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/modals/ActionMenu';
import { useFeedback } from '../../context/FeedbackContext';
import useReportAction from '../../hooks/useReportAction';

export default function MessageMenu({ message: { id, text, senderId }, isMine }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const report = useReportAction({ targetType: 'message', targetId: id, authorId: senderId });
  const copy = text && {
    title: t('chat.copy'),
    icon: 'copy-outline',
    readOnly: true,
    onPress: async () =>
      toast(t((await setStringAsync(text)) ? 'chat.copied' : 'errors.unexpected')),
  };
  return <ActionMenu faint label={t('chat.actions')} actions={[copy, !isMine && report]} />;
}
