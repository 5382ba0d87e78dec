import { firstCharacters } from '@chalkbridge/rules/fields';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSimilarThreadsQuery } from '../../api/forum';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import Text from '../../components/ui/Text';
import usePausedValue from '../../hooks/usePausedValue';
import { dotted } from '../../utils/names';

const PAUSE_MS = 500;
const SHORTEST_TITLE = 5;
const LONGEST_TITLE = 150;

/** Only a hint, so it says nothing while it loads or when it fails. The draft waits while one is read. */
export default function SimilarThreads({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typed = useWatch({ control: form.control, name: 'title' });
  const q = usePausedValue(firstCharacters(typed.trim(), LONGEST_TITLE), PAUSE_MS);
  const skip = q.length < SHORTEST_TITLE;
  const { data } = useSimilarThreadsQuery({ q }, { skip });

  if (skip || !data?.items.length) return null;
  return (
    <Card tinted role="group" aria-label={t('forum.similar')}>
      <Text variant="label" role="status">
        {t('forum.similar')}
      </Text>
      {data.items.map(({ id, title, solved, replyCount }) => (
        <MenuRow
          key={id}
          title={title}
          detail={dotted(solved && t('forum.solved'), t('forum.replies', { count: replyCount }))}
          onPress={() => navigation.push('Thread', { id })}
        />
      ))}
    </Card>
  );
}
