import { useTranslation } from 'react-i18next';
import { useStartThreadMutation } from '../../api/forum';
import Screen from '../../components/ui/Screen';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import ThreadForm from './ThreadForm';

export default function NewThreadScreen() {
  const { t } = useTranslation();
  const exit = useExit();
  const { profile } = useMember();
  const [startThread] = useStartThreadMutation();

  async function start(thread) {
    const { id } = await startThread(thread).unwrap();
    exit.replace('Thread', { id });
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
