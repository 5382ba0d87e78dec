import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Spinner from '../ui/Spinner';

const FADING = [1, 0.7, 0.4];
const LINE_WIDTHS = ['60%', '100%', '85%', '35%'];

/** Holds the place of cards that are on their way. */
export default function BlankCards() {
  const styles = useStyles();
  return (
    <Column gap="m">
      {FADING.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
      <View style={styles.corner}>
        <Spinner size="small" />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    height: 14,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
  corner: { position: 'absolute', top: -space.xs, end: -space.xs },
}));
