import type { Line, RecognizeOptions, Worker } from 'tesseract.js';
import { tiltOf } from './readingOrder';
import type { PlacedLine } from './readingOrder';

const FILES = `${import.meta.env.BASE_URL}ocr`;
// Tesseract reads best with letters some 30 pixels high, and slows above that.
const LONG_EDGE_PIXELS = 1800;
// About two degrees. Past that, lines start to break up.
const READABLE_TILT_RADIANS = 0.035;

const toCanvas = async (source: ImageBitmapSource) => {
  const bitmap = await createImageBitmap(source);
  const scale = LONG_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height);
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
};

const startRecognizer = async (): Promise<Worker> => {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FILES}/worker.min.js`,
      corePath: `${FILES}/tesseract-core-simd-lstm.js`,
      langPath: FILES,
      workerBlobURL: false,
      cacheMethod: 'none',
      // Without this, a failed download of the language never settles.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
  return worker;
};

const placeLine = ({ text, baseline, rowAttributes }: Line): PlacedLine => ({
  text: text.trim(),
  start: { x: baseline.x0, y: baseline.y0 },
  end: { x: baseline.x1, y: baseline.y1 },
  height: rowAttributes.rowHeight,
});

/** Reads in a worker of this page, which ends with the call and takes its copy along. */
export const readImageText = async (
  source: ImageBitmapSource,
): Promise<PlacedLine[]> => {
  const canvas = await toCanvas(source);
  const recognizer = await startRecognizer();
  const readTurned = async (turn: Partial<RecognizeOptions>) => {
    const { data } = await recognizer.recognize(canvas, turn, {
      blocks: true,
      text: false,
    });
    const lines = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines.map(placeLine));
    return { lines, turned: data.rotateRadians ?? 0 };
  };
  try {
    // Tesseract straightens a slight tilt by itself, and misses a steep one.
    const { lines, turned } = await readTurned({ rotateAuto: true });
    const tilt = tiltOf(lines);
    return Math.abs(tilt) > READABLE_TILT_RADIANS
      ? (await readTurned({ rotateRadians: turned - tilt })).lines
      : lines;
  } finally {
    await recognizer.terminate();
  }
};
