import { isModerator } from '@chalkbridge/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useMember from '../../hooks/useMember';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { personName } from '../../utils/names';
import VerifiedMark from '../moderation/VerifiedMark';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A member's photo and name, leading to their profile unless it is deleted or hidden from the reader. */
export default function PersonLink({ person, size = 36, detail }) {
  const navigation = useNavigation();
  const isLarge = size > TOUCH_SIZE;
  const reader = useMember();
  const canOpen =
    person && (!person.nameHidden || isModerator(reader) || reader.id === person.userId);
  const Frame = canOpen ? Touchable : View;
  const link = canOpen && {
    role: 'link',
    onPress: () => navigation.navigate('Profile', { id: person.userId }),
  };
  return (
    <Frame style={[styles.person, isLarge && styles.large]} {...link}>
      <Avatar person={person} size={size} />
      <View style={styles.words}>
        <Row gap="xs">
          <Text
            variant={isLarge ? 'title' : 'label'}
            tone={canOpen ? 'text' : 'secondary'}
            numberOfLines={2}
          >
            {personName(person)}
          </Text>
          {person?.verified && <VerifiedMark />}
        </Row>
        {Boolean(detail) && (
          <Text variant="meta" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  person: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  large: { gap: space.m },
  words: { flex: 1 },
});
