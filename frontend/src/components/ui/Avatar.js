import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { initialsColours, radius } from '../../styles/tokens';
import SignedImage from '../files/SignedImage';
import Icon from './Icon';
import Text from './Text';

function initialsOf(name) {
  const letters = name
    .split(' ')
    .map((word) => Array.from(word)[0])
    .filter((letter) => /[\p{L}\p{N}]/u.test(letter));
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

function coloursOf(person, theme) {
  if (!person) return { disc: theme.colors.chip };
  const choices = initialsColours[theme.name];
  const sum = Array.from(person.displayName).reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  return choices[sum % choices.length];
}

/** The initials stay under the photo, so they show while it loads and when it cannot. */
export default function Avatar({ person, size = 50, square }) {
  const { disc, letters } = coloursOf(person, useTheme());
  const initials = person && initialsOf(person.displayName);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        square && styles.square,
        { width: size, height: size, backgroundColor: disc },
      ]}
    >
      {initials ? (
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ color: letters, fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.5} />
      )}
      {person?.photoUrl && (
        <SignedImage url={person.photoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  square: { borderRadius: radius.control },
});
