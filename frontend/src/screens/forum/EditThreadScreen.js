import { useTranslation } from 'react-i18next';
import { useEditThreadMutation, useThreadQuery } from '../../api/forum';
import LoadedScreen from '../../components/lists/LoadedScreen';
import LockedState from '../../components/ui/LockedState';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import ThreadForm from './ThreadForm';

export default function EditThreadScreen({ route }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { id } = route.params;
  const member = useMember();
  const query = useThreadQuery(id);
  const [editThread] = useEditThreadMutation();

  async function save(changes) {
    await editThread({ id, ...changes }).unwrap();
    exit.popTo('Thread', { id });
  }

  return (
    <LoadedScreen query={query}>
      {(thread) =>
        thread.authorId === member.id ? (
          <ThreadForm
            // The saved copy shows first, and may be older than an edit made on another device.
            key={thread.editedAt}
            thread={thread}
            draft={`editThread:${id}`}
            submitTitle={t('common.save')}
            onSubmit={save}
          />
        ) : (
          <LockedState message={t('forum.onlyAuthorEdits')} />
        )
      }
    </LoadedScreen>
  );
}
