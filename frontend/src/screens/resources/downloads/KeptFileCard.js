import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import ActionMenu from '../../../components/modals/ActionMenu';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import IconDisc from '../../../components/ui/IconDisc';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { space } from '../../../styles/tokens';
import { describeFile } from '../../../utils/fileFacts';
import { TYPE_LOOKS } from '../../../utils/resourceFacts';

export default function KeptFileCard({ file, open, share, remove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = TYPE_LOOKS[file.type];
  const actions = [
    { title: t('downloads.share'), icon: 'share-outline', onPress: () => share(file) },
    {
      title: t('downloads.showInLibrary'),
      icon: 'library-outline',
      onPress: () => navigation.navigate('Resource', { id: file.fileKey }),
    },
    {
      title: t('downloads.remove', { context: Platform.OS }),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => remove(file),
    },
  ];
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => open(file)} style={styles.file}>
        <IconDisc square name={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={2}>
            {file.title}
          </Text>
          <Text variant="meta" tone="secondary">
            {describeFile(file)}
          </Text>
        </Column>
      </Touchable>
      <ActionMenu
        label={t('library.actionsFor', { title: file.title })}
        actions={actions.map((action) => ({ ...action, readOnly: true }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
});
