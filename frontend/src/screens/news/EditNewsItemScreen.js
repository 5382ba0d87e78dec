import { canChangeNewsItem, canReword } from '@chalkbridge/rules/news';
import { useTranslation } from 'react-i18next';
import { useEditNewsItemMutation, useNewsItemQuery } from '../../api/news';
import LoadedScreen from '../../components/lists/LoadedScreen';
import LockedState from '../../components/ui/LockedState';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import NewsForm from './NewsForm';

export default function EditNewsItemScreen({ route }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { id } = route.params;
  const member = useMember();
  const [editItem] = useEditNewsItemMutation();

  async function save(changes) {
    await editItem({ id, ...changes }).unwrap();
    exit.popTo('NewsItem', { id });
  }

  function renderForm(item) {
    if (!canChangeNewsItem(member, item)) return <LockedState message={t('news.whoWrites')} />;
    // Words drafted before publication must not ride along with a change of time.
    const draft = `${canReword(member, item) ? 'editNewsItem' : 'moveEvent'}:${id}`;
    return (
      <NewsForm
        key={`${draft} ${item.revision}`}
        item={item}
        draft={draft}
        submitTitle={t(item.status === 'declined' ? 'news.submit' : 'common.save')}
        onSubmit={save}
      />
    );
  }

  return <LoadedScreen query={useNewsItemQuery(id)}>{renderForm}</LoadedScreen>;
}
