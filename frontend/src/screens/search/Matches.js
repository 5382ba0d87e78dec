import { SEARCH_KINDS } from '@chalkbridge/rules/search';
import { useTranslation } from 'react-i18next';
import { useBestMatchesQuery, useMatchesInfiniteQuery } from '../../api/search';
import CardSection from '../../components/lists/CardSection';
import PagedList from '../../components/lists/PagedList';
import QueryScreen from '../../components/lists/QueryScreen';
import EmptyState from '../../components/ui/EmptyState';
import { searchKinds } from './searchKinds';

function NothingFound({ q, action }) {
  const { t } = useTranslation();
  return <EmptyState icon="search-outline" message={t('search.nothing', { q })} action={action} />;
}

export function BestMatches({ q, onShowKind }) {
  function renderLists(lists) {
    const matched = SEARCH_KINDS.filter((kind) => lists[kind]?.items.length > 0);
    if (matched.length === 0) return <NothingFound q={q} />;
    return matched.map((kind) => (
      <CardSection
        key={kind}
        title={`search.kinds.${kind}`}
        items={lists[kind].items}
        renderItem={searchKinds[kind]}
        onSeeAll={lists[kind].nextCursor && (() => onShowKind(kind))}
      />
    ));
  }

  // Whatever was opened from here may have been changed there.
  return (
    <QueryScreen query={useBestMatchesQuery({ q })} freshForMs={0}>
      {renderLists}
    </QueryScreen>
  );
}

export function MatchesOfKind({ q, kind, onShowKind }) {
  const { t } = useTranslation();
  const widen = { title: t('search.widen'), variant: 'outline', onPress: () => onShowKind() };
  return (
    <PagedList
      query={useMatchesInfiniteQuery({ q, kind })}
      freshForMs={0}
      renderItem={searchKinds[kind]}
      empty={<NothingFound q={q} action={widen} />}
    />
  );
}
