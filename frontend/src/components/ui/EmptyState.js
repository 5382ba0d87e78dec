import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';

/** `action` holds the props of its one button. */
export default function EmptyState({ icon, message, action }) {
  return (
    <Column gap="l" style={styles.state}>
      <Icon name={icon} size={64} tone="border" />
      <Text variant="reading" tone="secondary" centred>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xl,
  },
});
