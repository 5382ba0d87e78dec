import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/ui/Card';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useRoomForText from '../../hooks/useRoomForText';
import { space } from '../../styles/tokens';

export default function AreaTiles({ areas }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const room = useRoomForText(92);

  return (
    <Row wrap style={styles.tiles}>
      {areas.map(({ screen, tile }) => (
        <Card key={screen} onPress={() => navigation.navigate(screen)} style={[styles.tile, room]}>
          <IconDisc name={tile.icon} tone={tile.tone} />
          <Text variant="label" centred>
            {t(tile.title)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.m,
  },
});
