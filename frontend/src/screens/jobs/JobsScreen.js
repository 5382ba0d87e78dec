import { isOrganisation } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import CreateButton from '../../components/ui/CreateButton';
import Segments from '../../components/ui/Segments';
import useMember from '../../hooks/useMember';
import useView from '../../hooks/useView';
import { optionsOf } from '../../utils/names';
import AlertList from './AlertList';
import JobBoard from './JobBoard';
import MyApplicationList from './MyApplicationList';
import OwnJobList from './OwnJobList';

const FOR_ORGANISATIONS = { ours: OwnJobList, board: JobBoard };
const FOR_PEOPLE = { board: JobBoard, applications: MyApplicationList, alerts: AlertList };

export default function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  const isHiring = isOrganisation(useMember());
  const lists = isHiring ? FOR_ORGANISATIONS : FOR_PEOPLE;
  const views = Object.keys(lists);
  const [view, show] = useView('view', views);
  const List = lists[view];

  return (
    <>
      <List
        switcher={
          <Segments
            label={t('jobs.title')}
            options={optionsOf(views, 'jobs.views')}
            value={view}
            onChange={show}
          />
        }
        onBrowse={() => show('board')}
      />
      {isHiring && (
        <CreateButton label={t('jobs.post')} onPress={() => navigation.navigate('NewJob')} />
      )}
    </>
  );
}
