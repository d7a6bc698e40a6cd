import { readHeading } from '@/core/importing/text/headings';
import { openingAmount } from '@/core/importing/text/likeness';
import { type MarkedText, stripMarker } from '@/core/importing/text/markers';
import { dangles } from '@/core/importing/text/rewrap';
import { endsSentence, startsLowerCase } from '@/core/importing/text/words';
import { widthOf } from '../geometry';
import { quantile } from '../statistics';
import { bodySize, type Phrase } from './phrases';

/** A row of a column, with what its place says about it. */
export interface Row extends Phrase {
  marker: MarkedText['marker'];
  opensWithAmount: boolean;
  isHeading: boolean;
  opensColumn: boolean;
  /** How far it starts from its column's left edge, in capitals. */
  indent: number;
  /** The next row's first word would not have fitted on it. */
  isFull: boolean;
  /** The distance from the row above. */
  pitch: number;
  /** It stands further from the row above than the rows of a paragraph do. */
  hasGap: boolean;
}

/** How many rows above and below show where the margin is. A photo's margins drift. */
const NEIGHBOURS = 14;

function measureColumn(column: Phrase[], following: Phrase | undefined): Omit<Row, 'hasGap'>[] {
  const size = bodySize(column);
  const edge = Math.min(...column.map(row => row.left));
  return column.map((row, i) => {
    const { text, marker } = stripMarker(row.text);
    const near = column
      .slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS)
      .filter(other => other.size < 1.3 * row.size);
    const margin = Math.max(...near.map(other => other.right));
    const nextWord = (column[i + 1] ?? following)?.words[0];
    return {
      ...row,
      marker,
      opensWithAmount: marker !== 'number' && openingAmount(text) !== null,
      isHeading:
        Boolean(readHeading(row.text)?.exact) && !startsLowerCase(row.text) && !endsSentence(row.text),
      opensColumn: i === 0,
      indent: (row.left - edge) / size,
      isFull: row.right + (nextWord ? widthOf(nextWord) : 0) + 1.1 * size > margin,
      pitch: i > 0 ? row.bottom - column[i - 1]!.bottom : 0,
    };
  });
}

/** The rows of all columns, in reading order. */
export function measureRows(columns: Phrase[][]): Row[] {
  return columns.flatMap((column, index) => {
    const rows = measureColumn(column, columns[index + 1]?.[0]);
    // Rows that plainly run on show the leading.
    const wraps = rows.filter((row, i) => {
      const above = rows[i - 1];
      if (!above?.isFull || row.marker || endsSentence(above.text)) return false;
      return (
        startsLowerCase(row.text) &&
        (dangles(above.text) || above.words.length > 4 || row.indent > above.indent + 0.5)
      );
    });
    const tightest = quantile(
      rows.slice(1).map(row => row.pitch),
      0.25,
    );
    return rows.map(row => {
      const nearest = [...wraps]
        .sort((a, b) => Math.abs(a.top - row.top) - Math.abs(b.top - row.top))
        .slice(0, 5);
      const leading =
        nearest.length > 0
          ? quantile(
              nearest.map(wrap => wrap.pitch),
              nearest.length > 2 ? 0.5 : 0,
            )
          : Math.min(tightest, 2.5 * row.size);
      return { ...row, hasGap: row.pitch > 1.12 * leading };
    });
  });
}
