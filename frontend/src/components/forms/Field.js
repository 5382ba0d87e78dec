import Column from '../ui/Column';
import Text from '../ui/Text';

/** A control's label above it, and its error or hint below. */
export default function Field({ label, hint, error, children }) {
  return (
    <Column gap="xs">
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="meta" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
