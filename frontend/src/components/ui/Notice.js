import { themedStyles, useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A message in the flow of a screen. `action` holds the props of its button. */
export default function Notice({ message, tone = 'info', icon = ICONS[tone], action }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row
      top
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { borderColor: colors[tone] }]}
    >
      <Icon inText name={icon} tone={tone} />
      <Column grow>
        <Text>{message}</Text>
        {action && <Button variant="tinted" size="small" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  action: { alignSelf: 'flex-start' },
}));
