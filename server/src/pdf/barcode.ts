import bwip from 'bwip-js/node';
import type { Box } from './boxes';

const HEIGHT = 60;
/** The blank margin that Code 128 needs on each side, in narrow bars. */
const QUIET_ZONE = 10;

/** Code 128 as vector bars in pure black, as wide as its box allows. */
export const barcode =
  (value: string): Box =>
  ({ doc }, width) => {
    // `sbs` lists the widths of bars and spaces in turn, starting with a bar.
    const [{ sbs }] = bwip.raw('code128', value) as unknown as [
      { sbs: number[] },
    ];
    const unit = width / sbs.reduce((sum, each) => sum + each, 2 * QUIET_ZONE);
    return {
      height: HEIGHT,
      draw: (x, y) => {
        let at = QUIET_ZONE;
        sbs.forEach((units, index) => {
          if (index % 2 === 0) {
            doc.rect(x + at * unit, y, units * unit, HEIGHT);
          }
          at += units;
        });
        doc.fill('#000000');
      },
    };
  };
