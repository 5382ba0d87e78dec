import { listCounter } from '@chalkbridge/rules/richText';
import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { space } from '../../styles/tokens';
import { isRightToLeft, RIGHT_TO_LEFT_MARK } from '../../utils/scripts';
import Picture from '../files/Picture';
import Column from '../ui/Column';
import Text from '../ui/Text';
import Figure from './Figure';
import Paragraph from './Paragraph';
import { parseRichText } from './parseRichText';
import Table from './Table';

const BULLETS = ['•', '◦'];
const MARKER_WIDTH = 28;
// Any deeper, and a phone would have no width left for the words.
const MAX_INDENTS = 6;

const opensRightToLeft = ([first]) => isRightToLeft(first?.runs?.[0].text ?? '');

function Quote({ blocks, depth }) {
  const styles = useStyles();
  const style = opensRightToLeft(blocks) ? styles.mirroredQuote : styles.quote;
  return <Blocks blocks={blocks} depth={depth + 1} style={depth < MAX_INDENTS && style} />;
}

function List({ items, numbering, depth }) {
  const styles = useStyles();
  return (
    <Column role="list" gap="xs">
      {items.map((blocks, index) => (
        <View
          key={index}
          role="listitem"
          style={
            depth < MAX_INDENTS && (opensRightToLeft(blocks) ? styles.mirroredItem : styles.item)
          }
        >
          <Text variant="reading" style={styles.marker}>
            {opensRightToLeft(blocks) && RIGHT_TO_LEFT_MARK}
            {numbering
              ? `${listCounter(numbering.type, numbering.start + index)}.`
              : BULLETS[depth % BULLETS.length]}
          </Text>
          <Blocks blocks={blocks} depth={depth + 1} gap="xs" grow={depth < MAX_INDENTS} />
        </View>
      ))}
    </Column>
  );
}

const Grid = ({ depth, ...table }) => (
  <Table {...table} renderCell={({ blocks }) => <Blocks blocks={blocks} depth={depth} />} />
);

const VIEWS = {
  paragraph: Paragraph,
  quote: Quote,
  list: List,
  table: Grid,
  picture: Picture,
  figure: Figure,
};

function Blocks({ blocks, depth, ...props }) {
  return (
    <Column {...props}>
      {blocks.map(({ type, ...block }, index) => {
        const Block = VIEWS[type];
        return <Block key={index} depth={depth} {...block} />;
      })}
    </Column>
  );
}

/** Draws the server's sanitised HTML with native views, so a long thread needs no WebView. */
export default memo(function RichText({ html }) {
  return <Blocks blocks={parseRichText(html)} depth={0} />;
});

const useStyles = themedStyles((colors) => ({
  quote: { paddingStart: space.m, borderStartWidth: 3, borderStartColor: colors.border },
  mirroredQuote: { paddingEnd: space.m, borderEndWidth: 3, borderEndColor: colors.border },
  item: { flexDirection: 'row' },
  mirroredItem: { flexDirection: 'row-reverse' },
  marker: { minWidth: MARKER_WIDTH, flexShrink: 0, paddingHorizontal: 6 },
}));
