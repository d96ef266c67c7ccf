import { type DeskewedLine, deskewLines } from './deskewLines';
import type { RecognizedLine } from './RecognizedLine';

// Distances are in line heights.
const MIN_COLUMN_GAP = 2;
const MAX_ROW_OFFSET = 0.5;
const MAX_ROW_OVERLAP = 1;

/** Fewer lines beside a gap are cells of a table, such as a drug label's "Purpose". */
const MIN_COLUMN_LINE_COUNT = 4;

/**
 * Returns one string per printed row: column by column, then from top to bottom. Neither engine
 * guarantees an order, and both split a row at glare, a wide space or the curve of a bottle.
 */
export function arrangeInReadingOrder(lines: RecognizedLine[]): string[] {
  const linesFromLeft = deskewLines(lines).sort((a, b) => a.start.x - b.start.x);
  return splitIntoColumns(linesFromLeft).flatMap((column) =>
    joinRows(column)
      .sort((a, b) => a.start.y - b.start.y)
      .map((row) => row.text),
  );
}

/** Splits at each vertical gap that no line crosses. */
function splitIntoColumns(linesFromLeft: DeskewedLine[]): DeskewedLine[][] {
  const columns: DeskewedLine[][] = [];
  let column: DeskewedLine[] = [];
  let rightEdge = -Infinity;

  linesFromLeft.forEach((line, index) => {
    const startsColumn =
      line.start.x - rightEdge > MIN_COLUMN_GAP * line.height &&
      column.length >= MIN_COLUMN_LINE_COUNT &&
      linesFromLeft.length - index >= MIN_COLUMN_LINE_COUNT;
    if (startsColumn) {
      columns.push(column);
      column = [];
    }
    column.push(line);
    rightEdge = Math.max(rightEdge, line.end.x);
  });
  return [...columns, column];
}

/** Appends each line to the row that it continues. Comparing adjacent ends follows a curve. */
function joinRows(linesFromLeft: DeskewedLine[]): DeskewedLine[] {
  const rows: DeskewedLine[] = [];
  for (const line of linesFromLeft) {
    const [nearestRow] = rows
      .filter((row) => canContinueRow(row, line))
      .sort((a, b) => getVerticalOffset(a, line) - getVerticalOffset(b, line));
    if (nearestRow) {
      nearestRow.text += ` ${line.text}`;
      nearestRow.end = line.end;
    } else {
      rows.push({ ...line });
    }
  }
  return rows;
}

function canContinueRow(row: DeskewedLine, line: DeskewedLine): boolean {
  const height = Math.min(row.height, line.height);
  return (
    getVerticalOffset(row, line) <= MAX_ROW_OFFSET * height &&
    row.end.x - line.start.x <= MAX_ROW_OVERLAP * height
  );
}

function getVerticalOffset(row: DeskewedLine, line: DeskewedLine): number {
  return Math.abs(row.end.y - line.start.y);
}
