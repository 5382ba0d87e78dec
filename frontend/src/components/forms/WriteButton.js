import { useState } from 'react';
import useWriteBlock from '../../hooks/useWriteBlock';
import { describeError } from '../../utils/describeError';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Text from '../ui/Text';

/** A one-tap write. It waits for `onPress`, and shows a refusal underneath. */
export default function WriteButton({ onPress, whileSuspended, disabled, style, ...props }) {
  const block = useWriteBlock({ whileSuspended });
  const [{ busy, error }, setState] = useState({});

  async function write() {
    setState({ busy: true });
    try {
      await onPress();
      setState({});
    } catch (refusal) {
      setState({ error: refusal });
    }
  }

  return (
    <Column gap="xs" style={[{ flexShrink: 1 }, style]}>
      <Button onPress={write} loading={busy} disabled={disabled || block} {...props} />
      {error && (
        <Text role="alert" tone="danger">
          {describeError(error)}
        </Text>
      )}
    </Column>
  );
}
