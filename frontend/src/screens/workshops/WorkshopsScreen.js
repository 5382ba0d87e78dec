import { canHostWorkshops } from '@chalkbridge/rules/permissions';
import { WORKSHOP_LISTS } from '@chalkbridge/rules/workshops';
import { useTranslation } from 'react-i18next';
import { useWorkshopsInfiniteQuery } from '../../api/workshops';
import Filters from '../../components/lists/Filters';
import NoMatches, { isFiltered } from '../../components/lists/NoMatches';
import PagedList from '../../components/lists/PagedList';
import Shortcut from '../../components/lists/Shortcut';
import { languageFilter } from '../../components/lists/usualFilters';
import WorkshopCard from '../../components/lists/WorkshopCard';
import CreateButton from '../../components/ui/CreateButton';
import EmptyState from '../../components/ui/EmptyState';
import Segments from '../../components/ui/Segments';
import useFilters from '../../hooks/useFilters';
import useMember from '../../hooks/useMember';
import useView from '../../hooks/useView';
import { optionsOf } from '../../utils/names';

/** With a `hostId` it lists one host's workshops. */
export default function WorkshopsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { hostId } = params;
  const lists = WORKSHOP_LISTS.filter((list) => list !== 'mine' || !hostId);
  const [when, show] = useView('when', lists);
  const [filters, setFilters] = useFilters(['q', 'language']);
  const workshops = useWorkshopsInfiniteQuery({ ...filters, when, hostId });

  const browse = { title: t('workshops.browse'), onPress: () => show('upcoming') };
  const mayHost = canHostWorkshops(useMember()) && !hostId;
  const host = { title: t('workshops.host'), onPress: () => navigation.navigate('NewWorkshop') };

  return (
    <>
      <PagedList
        query={workshops}
        header={
          <>
            <Segments
              label={t('workshops.title')}
              options={optionsOf(lists, 'workshops.lists')}
              value={when}
              onChange={show}
            />
            <Filters
              searchLabel={t('workshops.search')}
              filters={[languageFilter()]}
              value={filters}
              onChange={setFilters}
            >
              <Shortcut screen="MyCalendar" icon="calendar-outline" title={t('calendar.title')} />
            </Filters>
          </>
        }
        renderItem={(workshop) => <WorkshopCard workshop={workshop} />}
        empty={
          isFiltered(filters) ? (
            <NoMatches onClear={() => setFilters({})} />
          ) : (
            <EmptyState
              icon="easel-outline"
              message={t(`workshops.empty.${when}`)}
              action={when === 'upcoming' ? mayHost && host : browse}
            />
          )
        }
      />
      {mayHost && <CreateButton label={host.title} onPress={host.onPress} />}
    </>
  );
}
