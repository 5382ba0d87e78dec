import { themedStyles, useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A label that is not tapped: grey for a tag, outlined in its `tone` for a status. */
export default function Badge({ label, icon, tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, tone ? { borderColor: colors[tone] } : styles.tag]}>
      {icon && <Icon inText name={icon} size={13} tone={tone} />}
      <Text variant={tone ? 'metaStrong' : 'meta'} tone={tone ?? 'secondary'}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  tag: { backgroundColor: colors.chip, borderColor: colors.chip },
}));
