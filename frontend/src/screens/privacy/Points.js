import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';

/** Short statements, each given as `[icon, text]`. Falsy entries are left out. */
export default function Points({ points }) {
  return (
    <Column role="list" gap="m">
      {points.filter(Boolean).map(([icon, text]) => (
        <Row key={icon} role="listitem" top gap="m">
          <Icon inText name={icon} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
