import { readFile } from 'node:fs/promises';
import { phone } from '../phone';
import { failIfAt } from './visionCamera';

const LINE_HEIGHT = 30;
const LETTER_WIDTH = 20;

const recognizedLine = ({ text, x, y }, tiltDegrees) => {
  const tilt = (tiltDegrees * Math.PI) / 180;
  const turn = (across, down) => ({
    x: (x + across) * Math.cos(tilt) - (y + down) * Math.sin(tilt),
    y: (x + across) * Math.sin(tilt) + (y + down) * Math.cos(tilt),
  });
  const width = text.length * LETTER_WIDTH;
  const center = turn(width / 2, LINE_HEIGHT / 2);
  return {
    lineText: text,
    // Android gives an empty list when it has no corners; here, when level.
    lineCornerPoints: tiltDegrees
      ? [
          turn(0, 0),
          turn(width, 0),
          turn(width, LINE_HEIGHT),
          turn(0, LINE_HEIGHT),
        ]
      : [],
    // The library's own x and y are miscalculated, so they are left out.
    lineFrame: {
      boundingCenterX: center.x,
      boundingCenterY: center.y,
      width,
      height: LINE_HEIGHT,
    },
  };
};

export const PhotoRecognizer = async ({ uri }) => {
  const photo = await readFile(uri.replace('file://', ''), 'utf8');
  const { lines, tiltDegrees } = JSON.parse(photo);
  await phone.camera.recognition;
  failIfAt('recognize');
  const blocks = lines
    .map((line, row) =>
      typeof line === 'string' ? { text: line, x: 400, y: 45 * row } : line,
    )
    .map(line => ({ lines: [recognizedLine(line, tiltDegrees)] }));
  // Real blocks do not come in reading order either.
  return { blocks: blocks.reverse() };
};
