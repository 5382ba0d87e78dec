import { useTranslation } from 'react-i18next';
import { useBlocksInfiniteQuery } from '../../api/network';
import WriteButton from '../../components/forms/WriteButton';
import PagedList from '../../components/lists/PagedList';
import PersonCard from '../../components/lists/PersonCard';
import EmptyState from '../../components/ui/EmptyState';
import useBlockAction from '../../hooks/useBlockAction';
import { personName } from '../../utils/names';

function BlockedCard({ person }) {
  const { title, onPress } = useBlockAction(person, true);
  const unblock = { title, label: `${title}: ${personName(person)}`, onPress };
  return (
    <PersonCard
      person={person}
      action={<WriteButton size="small" variant="tinted" {...unblock} />}
    />
  );
}

export default function BlockedMembersScreen() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBlocksInfiniteQuery()}
      renderItem={(person) => <BlockedCard person={person} />}
      empty={<EmptyState icon="ban-outline" message={t('blocking.none')} />}
    />
  );
}
