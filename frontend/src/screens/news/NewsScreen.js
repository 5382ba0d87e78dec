import { canWriteNews } from '@chalkbridge/rules/news';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import CreateButton from '../../components/ui/CreateButton';
import Segments from '../../components/ui/Segments';
import useMember from '../../hooks/useMember';
import { optionsOf } from '../../utils/names';
import NewsList from './NewsList';
import useWriteAction from './useWriteAction';

const VIEWS = ['latest', 'events', 'mine'];

export default function NewsScreen({ navigation }) {
  const { t } = useTranslation();
  const canWrite = canWriteNews(useMember());
  const write = useWriteAction();
  const [view, setView] = useState(VIEWS[0]);

  const shortcut = (screen, icon, title) => (
    <Button
      variant="plain"
      size="small"
      icon={icon}
      title={title}
      onPress={() => navigation.navigate(screen)}
    />
  );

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
        {shortcut('MyCalendar', 'calendar-outline', t('calendar.title'))}
        {canWrite && shortcut('EventSubmissions', 'file-tray-outline', t('news.submissions'))}
      </NewsList>
      {canWrite && <CreateButton label={write.title} onPress={write.onPress} />}
    </>
  );
}
