import { useFeedback } from '../../context/FeedbackContext';
import { themedStyles } from '../../context/ThemeContext';
import useWriteBlock from '../../hooks/useWriteBlock';
import { radius, shadow, space } from '../../styles/tokens';
import IconButton from './IconButton';

/** The floating plus. When the member cannot write it turns grey, and a tap says why. */
export default function CreateButton({ label, whileOffline, onPress }) {
  const styles = useStyles();
  const block = useWriteBlock({ whileOffline });
  const { toast } = useFeedback();
  return (
    <IconButton
      icon="add"
      size={28}
      tone="onPrimary"
      label={label}
      onPress={block ? () => toast(block) : onPress}
      style={[styles.button, block && styles.blocked]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    ...shadow.floating,
  },
  blocked: { backgroundColor: colors.border },
}));
