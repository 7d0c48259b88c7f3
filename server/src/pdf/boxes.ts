// A small box layout. Everything is measured before anything is drawn, so a
// page can be cut to the height of its content.
import { MISSING_GLYPH, fontOf, printable } from './fonts';
import type { Weight } from './fonts';

export type Canvas = { doc: PDFKit.PDFDocument; lacksGlyphs: boolean };
type Measured = { height: number; draw: (x: number, y: number) => void };
export type Box = (canvas: Canvas, width: number) => Measured;

/** A false or empty child is left out. */
export type Child = Box | false | null;

export type TextStyle = {
  size: number;
  color: string;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
};

export const text =
  (content: string, style: TextStyle): Box =>
  (canvas, width) => {
    const { size, color, weight = 'regular', align } = style;
    const shown = printable(content, weight);
    canvas.lacksGlyphs ||= shown.includes(MISSING_GLYPH);
    // PDFKit takes a parsed font, though its published types omit that.
    const font = fontOf(weight) as unknown as PDFKit.Mixins.PDFFontSource;
    const pen = (): PDFKit.PDFDocument => canvas.doc.font(font, size);
    const options = { width, align, height: Infinity, lineGap: size * 0.08 };
    return {
      height: pen().heightOfString(shown, options),
      draw: (x, y) => pen().fillColor(color).text(shown, x, y, options),
    };
  };

export const stack =
  (gap: number, ...children: Child[]): Box =>
  (canvas, width) => {
    const parts = children.flatMap(child =>
      child ? child(canvas, width) : [],
    );
    return {
      height: parts.reduce((sum, part) => sum + gap + part.height, -gap),
      draw: (x, y) => {
        let top = y;
        for (const part of parts) {
          part.draw(x, top);
          top += part.height + gap;
        }
      },
    };
  };

const COLUMN_GAP = 10;

/** Two columns; `share` is the left one's part of the width. */
export const columns =
  (left: Box, right: Box, share = 0.5): Box =>
  (canvas, width) => {
    const offset = width * share;
    const first = left(canvas, offset - COLUMN_GAP);
    const second = right(canvas, width - offset);
    return {
      height: Math.max(first.height, second.height),
      draw: (x, y) => {
        first.draw(x, y);
        second.draw(x + offset, y);
      },
    };
  };

type PanelStyle = {
  /** One colour, or two for a gradient from left to right. */
  fill: string | readonly [string, string];
  radius: number;
  padding: readonly [horizontal: number, vertical: number];
};

export const panel =
  ({ fill, radius, padding: [padX, padY] }: PanelStyle, child: Box): Box =>
  (canvas, width) => {
    const { doc } = canvas;
    const inner = child(canvas, width - 2 * padX);
    const height = inner.height + 2 * padY;
    return {
      height,
      draw: (x, y) => {
        const paint =
          typeof fill === 'string'
            ? fill
            : doc
                .linearGradient(x, y, x + width, y)
                .stop(0, fill[0])
                .stop(1, fill[1]);
        doc.roundedRect(x, y, width, height, radius).fill(paint);
        inner.draw(x + padX, y + padY);
      },
    };
  };

export const rule =
  (color: string): Box =>
  ({ doc }, width) => ({
    height: 1,
    draw: (x, y) => doc.rect(x, y, width, 1).fill(color),
  });
