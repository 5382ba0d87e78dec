import { View } from 'react-native';
import useRoomForText from '../../hooks/useRoomForText';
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
        <View style={useRoomForText(170)}>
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
