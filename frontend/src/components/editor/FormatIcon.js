import { Platform, StyleSheet } from 'react-native';
import { fonts } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const ICONS = {
  bulletList: 'list-outline',
  link: 'link-outline',
  table: 'grid-outline',
  picture: 'image-outline',
  mention: 'at-outline',
  more: 'ellipsis-horizontal',
};

// Ionicons has no pictures for these, so they are set in type, as word processors show them.
const GLYPHS = {
  bold: 'B',
  italic: 'I',
  underline: 'U',
  reading: '字',
  orderedList: '1.',
  blockquote: '“',
};

// Without serifs, a slanted I reads as a slash.
const SERIF = Platform.select({ ios: 'Georgia', default: 'serif' });

export default function FormatIcon({ format, tone }) {
  if (ICONS[format]) return <Icon name={ICONS[format]} tone={tone} />;
  return (
    <>
      {format === 'reading' && (
        <Text aria-hidden tone={tone} allowFontScaling={false} style={styles.above}>
          zì
        </Text>
      )}
      <Text
        aria-hidden
        variant="header"
        tone={tone}
        allowFontScaling={false}
        style={styles[format]}
      >
        {GLYPHS[format]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: SERIF, fontSize: 20, fontStyle: 'italic', paddingHorizontal: 4 },
  underline: { fontFamily: fonts.regular, textDecorationLine: 'underline' },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 19 },
  above: { fontSize: 10, lineHeight: 12 },
  orderedList: { fontFamily: fonts.semibold, fontSize: 16 },
  blockquote: { fontSize: 30, lineHeight: 36, marginTop: 8 },
});
