import type { PDFPageProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

// Wide enough to stay sharp under a pinch zoom.
const PAGE_PIXELS = 1600;

const startEngine = async () => {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const worker = new pdfjs.PDFWorker();
  await worker.promise;
  return { getDocument: pdfjs.getDocument, worker };
};

let engine: ReturnType<typeof startEngine> | undefined;

/** One worker serves every document, since another could not be fetched offline. */
export const loadPdfEngine = () =>
  (engine ??= startEngine().catch((error: unknown) => {
    engine = undefined;
    throw error;
  }));

const drawPage = async (page: PDFPageProxy): Promise<HTMLCanvasElement> => {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(PAGE_PIXELS / width, (2 * PAGE_PIXELS) / height),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 12px';
  // Taken before pdf.js takes an opaque one, whose text has coloured fringes.
  canvas.getContext('2d');
  await page.render({ canvas, viewport }).promise;
  // A canvas's content is what a screen reader gets.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  return canvas;
};

/** Yields a canvas for each page, in order. */
export async function* drawPdf(
  bytes: ArrayBuffer,
): AsyncGenerator<HTMLCanvasElement> {
  const { getDocument, worker } = await loadPdfEngine();
  const loading = getDocument({
    // The worker takes the buffer away, so it gets a copy.
    data: bytes.slice(0),
    worker,
    wasmUrl: `${import.meta.env.BASE_URL}pdf/`,
  });
  try {
    const pdf = await loading.promise;
    for (let number = 1; number <= pdf.numPages; number++) {
      yield drawPage(await pdf.getPage(number));
    }
  } finally {
    await loading.destroy();
  }
}
