import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import type { Font } from 'fontkit';

const FILES = {
  regular: '400Regular/Inter_400Regular.ttf',
  semibold: '600SemiBold/Inter_600SemiBold.ttf',
};
export type Weight = keyof typeof FILES;

const opened: Partial<Record<Weight, Font>> = {};

/** Parsed once and shared by all documents; each embeds only its own glyphs. */
export const fontOf = (weight: Weight): Font =>
  (opened[weight] ??= create(
    readFileSync(
      createRequire(import.meta.url).resolve(
        `@expo-google-fonts/inter/${FILES[weight]}`,
      ),
    ),
  ) as Font);

export const MISSING_GLYPH = '□';

/** Marks each character that the font lacks, so that none vanishes unseen. */
export const printable = (text: string, weight: Weight): string =>
  text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/gu, character =>
      fontOf(weight).hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
        ? character
        : MISSING_GLYPH,
    );
