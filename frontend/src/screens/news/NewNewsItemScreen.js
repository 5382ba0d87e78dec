import { canWriteNews } from '@chalkbridge/rules/news';
import { isModerator } from '@chalkbridge/rules/permissions';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateNewsItemMutation } from '../../api/news';
import LockedState from '../../components/ui/LockedState';
import Screen from '../../components/ui/Screen';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import NewsForm from './NewsForm';

export default function NewNewsItemScreen({ navigation }) {
  const { t } = useTranslation();
  const exit = useExit();
  const member = useMember();
  const publishes = isModerator(member);
  const [createItem] = useCreateNewsItemMutation();

  useLayoutEffect(() => {
    if (!publishes) navigation.setOptions({ title: t('news.submitEvent') });
  }, [navigation, publishes, t]);

  async function create(item) {
    const { id } = await createItem(item).unwrap();
    exit.replace('NewsItem', { id });
  }

  if (!canWriteNews(member)) return <LockedState message={t('news.whoWrites')} />;
  return (
    <Screen>
      <NewsForm
        item={{ kind: publishes ? 'news' : 'event' }}
        draft={publishes ? 'newNewsItem' : 'newEvent'}
        submitTitle={t(publishes ? 'news.publish' : 'news.submit')}
        onSubmit={create}
      />
    </Screen>
  );
}
