import { MAX_CELL_SPAN } from '@chalkbridge/rules/richText';

/**
 * Flexbox cannot span rows, so a tall cell is continued by an empty one in each row below it.
 * Gives the `rows`, with each cell's first `column`, and the table's `columnCount`.
 */
export function layOutTable(sourceRows) {
  let fromAbove = [];
  let columnCount = 0;

  const rows = sourceRows.map((cells) => {
    const row = [];
    let column = 0;
    function place(cell) {
      column = Math.max(column, cell.column ?? 0);
      row.push({ ...cell, column });
      column += cell.columns;
    }

    for (const cell of cells) {
      while (fromAbove[0]?.column <= column) place(fromAbove.shift());
      place(cell);
    }
    fromAbove.forEach(place);

    // Bounded, or one long row of tall cells would multiply into tens of thousands of views.
    fromAbove = row
      .filter((cell) => cell.rows > 1 && cell.column < MAX_CELL_SPAN)
      .map((cell) => ({ ...cell, rows: cell.rows - 1, blocks: [], continued: true }));
    columnCount = Math.max(columnCount, column);
    return row;
  });

  return { rows, columnCount };
}
