import { SEARCH_KINDS } from '@chalkbridge/rules/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import Pill from '../../components/ui/Pill';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import SearchBox from '../../components/ui/SearchBox';
import Touchable from '../../components/ui/Touchable';
import { readableWidth, space } from '../../styles/tokens';
import { BestMatches, MatchesOfKind } from './Matches';
import { searchKinds } from './searchKinds';

const KINDS = SEARCH_KINDS.filter((kind) => searchKinds[kind]);

function KindTabs({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="tablist" aria-label={t('search.kind')}>
        {[undefined, ...KINDS].map((kind) => (
          <Touchable
            key={kind ?? 'all'}
            role="tab"
            aria-selected={kind === value}
            onPress={() => onChange(kind)}
          >
            <Pill label={t(`search.kinds.${kind ?? 'all'}`)} selected={kind === value} />
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

export default function SearchScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const q = params.q?.trim();
  const kind = KINDS.find((known) => known === params.kind);
  const showKind = (next) => navigation.setParams({ kind: next });

  return (
    <>
      <View style={styles.controls}>
        <SearchBox
          autoFocus={!q}
          label={t('search.everything')}
          value={params.q}
          onSearch={(text) => navigation.setParams({ q: text || undefined })}
        />
        <KindTabs value={kind} onChange={showKind} />
      </View>
      {!q && (
        <Screen>
          <EmptyState icon="search-outline" message={t('search.hint')} />
        </Screen>
      )}
      {Boolean(q) && kind && <MatchesOfKind key={kind} q={q} kind={kind} onShowKind={showKind} />}
      {Boolean(q) && !kind && <BestMatches q={q} kinds={KINDS} onShowKind={showKind} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...readableWidth, gap: space.xs, paddingHorizontal: space.m, paddingTop: space.m },
});
