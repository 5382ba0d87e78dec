import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderCollectionMutation, useSetCollectedMutation } from '../../../api/collections';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import useQuickWrite from '../../../hooks/useQuickWrite';
import useWriteBlock from '../../../hooks/useWriteBlock';
import { space } from '../../../styles/tokens';

export default function ArrangeCard({ collection: { id, resources }, index }) {
  const { t } = useTranslation();
  const block = useWriteBlock();
  const [reorder] = useQuickWrite(useReorderCollectionMutation());
  const [setCollected] = useQuickWrite(useSetCollectedMutation());
  const { id: resourceId, title } = resources[index];

  function swapWith(other) {
    const swapped = [...resources];
    [swapped[index], swapped[other]] = [resources[other], resources[index]];
    reorder({ id, resources: swapped });
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="remove-circle-outline"
        tone="danger"
        label={t('common.removeItem', { name: title })}
        disabled={block}
        onPress={() => setCollected({ id, resourceId, holds: false })}
      />
      <Text variant="label" numberOfLines={3} style={styles.title}>
        {index + 1}. {title}
      </Text>
      <IconButton
        icon="arrow-up"
        label={t('collections.moveUp', { title })}
        disabled={block || index === 0}
        onPress={() => swapWith(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('collections.moveDown', { title })}
        disabled={block || index === resources.length - 1}
        onPress={() => swapWith(index + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.s },
  title: { flex: 1 },
});
