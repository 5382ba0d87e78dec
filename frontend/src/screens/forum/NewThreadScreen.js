import { useTranslation } from 'react-i18next';
import { useStartThreadMutation } from '../../api/forum';
import Screen from '../../components/ui/Screen';
import useMember from '../../hooks/useMember';
import ThreadForm from './ThreadForm';

export default function NewThreadScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useMember();
  const [startThread] = useStartThreadMutation();

  async function start(thread) {
    const { id } = await startThread(thread).unwrap();
    // On a slow link the member may have gone elsewhere by now.
    if (navigation.isFocused()) navigation.replace('Thread', { id });
  }

  return (
    <Screen>
      <ThreadForm
        thread={{ language: profile?.languages[0] }}
        draft="newThread"
        submitTitle={t('forum.post')}
        onSubmit={start}
      />
    </Screen>
  );
}
