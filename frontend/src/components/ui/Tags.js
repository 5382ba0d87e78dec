import Badge from './Badge';
import Row from './Row';

export default function Tags({ labels }) {
  if (labels.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {labels.map((label) => (
        <Badge key={label} label={label} />
      ))}
    </Row>
  );
}
