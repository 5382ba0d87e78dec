import { isModerator } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { freshAnswer } from '../../api/joinedFetches';
import { useModerationListInfiniteQuery } from '../../api/moderation';
import PagedList from '../../components/lists/PagedList';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import LockedState from '../../components/ui/LockedState';
import Row from '../../components/ui/Row';
import Segments from '../../components/ui/Segments';
import useMember from '../../hooks/useMember';
import useView from '../../hooks/useView';
import { optionsOf } from '../../utils/names';
import { itemsOf } from '../../utils/pages';
import HiddenCard from './HiddenCard';
import LogEntryCard from './LogEntryCard';
import ReportCard from './ReportCard';
import SuspensionCard from './SuspensionCard';

const LISTS = {
  reports: { Item: ReportCard, icon: 'checkmark-done-outline' },
  hidden: { Item: HiddenCard, icon: 'eye-outline' },
  suspensions: { Item: SuspensionCard, icon: 'people-outline' },
  log: { Item: LogEntryCard, icon: 'time-outline' },
};

const NEWS_DESK = [
  { screen: 'NewNewsItem', title: 'moderation.writeNews', icon: 'newspaper-outline' },
  { screen: 'EventSubmissions', title: 'moderation.reviewEvents', icon: 'calendar-outline' },
];

export default function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const [list, setList] = useView('list', Object.keys(LISTS));
  const isAllowed = isModerator(useMember());
  const query = useModerationListInfiniteQuery(list, { skip: !isAllowed });
  const { Item, icon } = LISTS[list];

  async function fetchLink({ id }) {
    const renewed = itemsOf(await freshAnswer(query.refetch));
    const file = renewed.find((item) => item.id === id)?.content.file;
    return file?.url ?? Promise.reject({ code: 'not_found' });
  }

  if (!isAllowed) return <LockedState message={t('moderation.moderatorsOnly')} />;
  return (
    <PagedList
      query={query}
      freshForMs={0}
      header={
        <>
          <Row wrap>
            {NEWS_DESK.map(({ screen, title, ...props }) => (
              <Button
                key={screen}
                variant="tinted"
                size="small"
                title={t(title)}
                onPress={() => navigation.navigate(screen)}
                style={{ flexGrow: 1 }}
                {...props}
              />
            ))}
          </Row>
          <Segments
            label={t('moderation.title')}
            options={optionsOf(Object.keys(LISTS), 'moderation.lists')}
            value={list}
            onChange={setList}
          />
        </>
      }
      renderItem={(item) => <Item item={item} fetchLink={() => fetchLink(item)} />}
      empty={<EmptyState icon={icon} message={t(`moderation.empty.${list}`)} />}
    />
  );
}
