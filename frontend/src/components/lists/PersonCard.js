import { StyleSheet, View } from 'react-native';
import { languageName, roleAndCountry } from '../../utils/names';
import PersonLink from '../profile/PersonLink';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Tags from '../ui/Tags';
import Text from '../ui/Text';

const MAX_CHIPS = 3;

/** `action` stands beside the name, and `children` under the `note`. */
export default function PersonCard({ person, note, action, children }) {
  const { languages = [], expertise = [] } = person;
  const chips = [...new Set([...languages.map(languageName), ...expertise])].slice(0, MAX_CHIPS);
  return (
    <Card>
      <Row wrap>
        <View style={styles.person}>
          <PersonLink person={person} size={50} detail={roleAndCountry(person)} />
        </View>
        {action}
      </Row>
      <Tags labels={chips} />
      {Boolean(note) && (
        <Text variant="meta" tone="secondary">
          {note}
        </Text>
      )}
      {children}
    </Card>
  );
}

// With large text, the action moves under the name instead of squeezing it.
const styles = StyleSheet.create({ person: { flexGrow: 1, flexShrink: 1, flexBasis: 170 } });
