import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import Card from '../ui/Card';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A card of fields, under an `icon` and a `lead` sentence where they need explaining. */
export default function StepCard({ icon, lead, children }) {
  return (
    <Card style={styles.card}>
      {lead && (
        <Row gap="m">
          <IconDisc name={icon} />
          <Text>{lead}</Text>
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.l } });
