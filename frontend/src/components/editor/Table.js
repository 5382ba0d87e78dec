import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { space } from '../../styles/tokens';

const MIN_COLUMN_WIDTH = 96;
// A table that must scroll anyway may as well have room for long words.
const SCROLLING_COLUMN_WIDTH = 132;
const RULE = 1;

const endOf = (cell) => (cell ? cell.column + cell.columns : 0);

export default function Table({ rows, columnCount, renderCell }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const evenShare = Math.floor((room - RULE) / columnCount);
  const fits = evenShare >= MIN_COLUMN_WIDTH * fontScale;
  const columnWidth = fits ? evenShare : SCROLLING_COLUMN_WIDTH * fontScale;

  // Each cell overlaps its neighbours by one rule, so that they share it.
  const place = (cell, previous) => ({
    width: cell.columns * columnWidth + RULE,
    marginStart: (cell.column - endOf(previous)) * columnWidth - RULE,
  });

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={fits ? -1 : 0}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      style={styles.scroller}
    >
      <View role="table" style={styles.table}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {cells.map((cell, index) => (
              <View
                key={cell.column}
                role={cell.header ? 'columnheader' : 'cell'}
                style={[
                  styles.cell,
                  place(cell, cells[index - 1]),
                  cell.header && styles.header,
                  cell.continued && styles.openAbove,
                  cell.rows > 1 && rowIndex < rows.length - 1 && styles.openBelow,
                ]}
              >
                {renderCell(cell)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  table: { paddingTop: RULE, paddingStart: RULE },
  row: { flexDirection: 'row', marginTop: -RULE },
  cell: { minHeight: 40, padding: space.s, borderWidth: RULE, borderColor: colors.border },
  header: { backgroundColor: colors.background },
  openAbove: { borderTopWidth: 0 },
  openBelow: { borderBottomWidth: 0 },
}));
