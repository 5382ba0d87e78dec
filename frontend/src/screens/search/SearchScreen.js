import { SEARCH_KINDS } from '@chalkbridge/rules/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import PillButton from '../../components/ui/PillButton';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import SearchBox from '../../components/ui/SearchBox';
import useView from '../../hooks/useView';
import { readableWidth, space } from '../../styles/tokens';
import { BestMatches, MatchesOfKind } from './Matches';

const KINDS = [undefined, ...SEARCH_KINDS];

function KindTabs({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="tablist" aria-label={t('search.kind')}>
        {KINDS.map((kind) => (
          <PillButton
            key={kind ?? 'all'}
            role="tab"
            title={t(`search.kinds.${kind ?? 'all'}`)}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

export default function SearchScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const q = params.q?.trim();
  const [kind, showKind] = useView('kind', KINDS);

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
      {Boolean(q) && !kind && <BestMatches q={q} onShowKind={showKind} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...readableWidth, gap: space.xs, paddingHorizontal: space.m, paddingTop: space.m },
});
