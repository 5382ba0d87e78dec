import { canWriteNews } from '@chalkbridge/rules/news';
import { isModerator } from '@chalkbridge/rules/permissions';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateNewsItemMutation } from '../../api/news';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import useMember from '../../hooks/useMember';
import NewsForm from './NewsForm';

export default function NewNewsItemScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const publishes = isModerator(member);
  const [createItem] = useCreateNewsItemMutation();

  useLayoutEffect(() => {
    if (!publishes) navigation.setOptions({ title: t('news.submitEvent') });
  }, [navigation, publishes, t]);

  async function create(item) {
    const { id } = await createItem(item).unwrap();
    if (navigation.isFocused()) navigation.replace('NewsItem', { id });
  }

  if (!canWriteNews(member))
    return <EmptyState icon="lock-closed-outline" message={t('news.whoWrites')} />;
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
