import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import Card from './Card';
import IconDisc from './IconDisc';
import Row from './Row';
import Text from './Text';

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
