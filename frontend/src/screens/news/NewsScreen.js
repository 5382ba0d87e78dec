import { canWriteNews } from '@chalkbridge/rules/news';
import { useTranslation } from 'react-i18next';
import Shortcut from '../../components/lists/Shortcut';
import CreateButton from '../../components/ui/CreateButton';
import Segments from '../../components/ui/Segments';
import useMember from '../../hooks/useMember';
import useView from '../../hooks/useView';
import { optionsOf } from '../../utils/names';
import NewsList from './NewsList';
import useWriteAction from './useWriteAction';

const VIEWS = ['latest', 'events', 'mine'];

export default function NewsScreen() {
  const { t } = useTranslation();
  const canWrite = canWriteNews(useMember());
  const write = useWriteAction();
  const [view, setView] = useView('view', VIEWS);

  return (
    <>
      <NewsList
        view={view}
        onBrowse={() => setView('events')}
        tabs={
          <Segments
            label={t('news.title')}
            options={optionsOf(VIEWS, 'news.views')}
            value={view}
            onChange={setView}
          />
        }
      >
        <Shortcut screen="MyCalendar" icon="calendar-outline" title={t('calendar.title')} />
        {canWrite && (
          <Shortcut
            screen="EventSubmissions"
            icon="file-tray-outline"
            title={t('news.submissions')}
          />
        )}
      </NewsList>
      {canWrite && <CreateButton label={write.title} onPress={write.onPress} />}
    </>
  );
}
