import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import Button from './Button';
import Column from './Column';
import IconDisc from './IconDisc';
import Text from './Text';

/** `action` holds the props of its one button. */
export default function EmptyState({ icon, tone, message, action }) {
  return (
    <Column gap="l" style={styles.state}>
      <IconDisc name={icon} tone={tone} size={72} />
      <Text variant="reading" tone="secondary" centred style={styles.message}>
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
    padding: space.xl,
  },
  message: { width: '100%', maxWidth: 400 },
});
