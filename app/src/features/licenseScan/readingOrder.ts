type Pixel = { x: number; y: number };

/** A recognised line. `start` and `end` are the ends of its baseline; y runs down. */
export type PlacedLine = {
  text: string;
  start: Pixel;
  end: Pixel;
  height: number;
};

const lengthOf = ({ start, end }: PlacedLine): number =>
  Math.hypot(end.x - start.x, end.y - start.y);
const angleOf = ({ start, end }: PlacedLine): number =>
  Math.atan2(end.y - start.y, end.x - start.x);

/** The median angle by length, which a slanted signature or a stray mark can't move. */
export const tiltOf = (lines: PlacedLine[]): number => {
  let lengthToMiddle = lines.reduce((sum, line) => sum + lengthOf(line), 0) / 2;
  const median = [...lines]
    .sort((a, b) => angleOf(a) - angleOf(b))
    .find(line => (lengthToMiddle -= lengthOf(line)) <= 0);
  return median ? angleOf(median) : 0;
};

/** The texts top to bottom and, within a row, left to right, as if the card lay straight. */
export const inReadingOrder = (lines: PlacedLine[]): string[] => {
  const tilt = tiltOf(lines);
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const straightened = lines
    .map(({ text, start, end, height }) => ({
      text,
      height,
      left: start.x * cos + start.y * sin,
      middle:
        ((start.y + end.y) * cos - (start.x + end.x) * sin) / 2 - height / 2,
    }))
    .sort((a, b) => a.middle - b.middle);

  const rows: (typeof straightened)[] = [];
  for (const line of straightened) {
    const row = rows[rows.length - 1];
    // Level with every line of the row, so a tall line can't join two rows.
    const isInRow = row?.every(
      other => line.middle - other.middle < (line.height + other.height) / 3,
    );
    if (row && isInRow) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.flatMap(row =>
    row.sort((a, b) => a.left - b.left).map(line => line.text),
  );
};
