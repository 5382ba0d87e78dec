import { View } from 'react-native';
import Avatar from './Avatar';
import { iconButtonStyles } from './IconButton';
import Touchable from './Touchable';

/** The `label` is the picture's, since on the button it would contradict the initials that show. */
export default function AvatarButton({ person, label, style, ...props }) {
  return (
    <Touchable style={[iconButtonStyles.button, style]} {...props}>
      <View role="img" aria-label={label}>
        <Avatar person={person} size={32} />
      </View>
    </Touchable>
  );
}
