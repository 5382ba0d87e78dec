import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CAN_KEEP_FILES } from '../../channels/keptFiles';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { space } from '../../styles/tokens';

const SHELVES = [
  { screen: 'SavedResources', title: 'library.saved', icon: 'bookmark-outline' },
  { screen: 'Collections', title: 'collections.title', icon: 'albums-outline' },
  { screen: 'MyUploads', title: 'library.myUploads', icon: 'cloud-upload-outline' },
  CAN_KEEP_FILES && { screen: 'Downloads', title: 'downloads.title', icon: 'download-outline' },
].filter(Boolean);

/** The ways into a member's own part of the library. */
export default function Shelves() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.shelves}>
      {SHELVES.map(({ screen, title, icon }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.shelf}>
          <Icon name={icon} tone="primary" />
          <Text variant="metaStrong" centred>
            {t(title)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  shelves: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs },
  shelf: { flexGrow: 1, alignItems: 'center', gap: 2, padding: space.xs },
});
