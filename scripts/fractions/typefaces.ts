import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { FRACTIONS } from '@/core/importing/image/amounts/glyphNetwork';
import type { Bitmap } from '@/core/importing/image/types';
import { browserOptions } from '../chromium';

export const DIGITS = '0123456789';
export const OTHERS = 'aaabcdeeefggggghiijkllmnnoopqrrssttuvwxyzzzABCDEFGHJKLMNPQRSTUVWXYZ%%%%%%&&().,-–°"*';

/** Each glyph is drawn in a square of this side, with its origin here. */
export const TILE = { side: 96, x: 16, y: 68 };

export interface Glyph extends Bitmap {
  advance: number;
  /** The columns that hold ink. */
  left: number;
  right: number;
}

export interface Typeface {
  glyphs: Map<string, Glyph>;
  capitals: number;
}

function toGlyph({ pixels, advance }: { pixels: string; advance: number }): Glyph {
  const data = new Uint8Array(Buffer.from(pixels, 'base64'));
  const columns = Array.from(data.keys()).flatMap(at => (data[at]! > 100 ? at % TILE.side : []));
  const [left, right] = [Math.min(...columns), Math.max(...columns) + 1];
  return { width: TILE.side, height: TILE.side, data, advance, left, right };
}

/** Draws each font's glyphs in Chromium, once with lining figures and once with old-style ones. */
export async function drawTypefaces(files: string[]): Promise<Typeface[]> {
  const characters = [...new Set(`${FRACTIONS}${DIGITS}${OTHERS}/⁄`)];
  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage();
  const typefaces: Typeface[] = [];
  for (const file of files) {
    const font = (await readFile(file)).toString('base64');
    for (const featureSettings of ['"lnum"', '"onum"']) {
      const family = `face${typefaces.length}`;
      const { capitals, tiles } = await page.evaluate(
        async ({ font, family, featureSettings, characters, TILE }) => {
          document.fonts.clear();
          document.fonts.add(
            await new FontFace(family, `url(data:;base64,${font})`, { featureSettings }).load(),
          );
          const context = new OffscreenCanvas(TILE.side, TILE.side).getContext('2d', {
            willReadFrequently: true,
          })!;
          context.font = `52px ${family}`;
          const tiles = characters.map(character => {
            context.clearRect(0, 0, TILE.side, TILE.side);
            context.fillText(character, TILE.x, TILE.y);
            const alpha = context
              .getImageData(0, 0, TILE.side, TILE.side)
              .data.filter((_, at) => at % 4 === 3);
            return {
              pixels: btoa(String.fromCharCode(...alpha)),
              advance: context.measureText(character).width,
            };
          });
          return { capitals: context.measureText('Hd').actualBoundingBoxAscent, tiles };
        },
        { font, family, featureSettings, characters, TILE },
      );
      typefaces.push({ capitals, glyphs: new Map(tiles.map((tile, i) => [characters[i]!, toGlyph(tile)])) });
    }
  }
  await browser.close();
  return typefaces;
}
