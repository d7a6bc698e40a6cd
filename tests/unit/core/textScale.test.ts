import fc from 'fast-check';
import { readingColumns, snapTextScale, stepTextScale } from '@/core/textScale';

test('stepping visits exact tenths and stops at the ends', () => {
  const visited = [0.8];
  while (visited.length < 14) visited.push(stepTextScale(visited.at(-1), 1));
  expect(visited).toEqual([0.8, 0.9, 1, 1.1, 1.2, 1.3, 1.4, 1.5, 1.6, 1.7, 1.8, 1.9, 2, 2]);
  expect([stepTextScale(0.8, -1), snapTextScale(1.26)]).toEqual([0.8, 1.3]);
});

test.each([
  [390, 0.8, false],
  [768, 1, true],
  [768, 1.5, false],
  [1280, 2, true],
  [1280, 2 * 1.3, false],
])('%i wide at %f has two columns: %s', (width, scale, isSplit) => {
  expect(readingColumns(width, scale, true).sideWidth !== null).toBe(isSplit);
});

test('a recipe with only one list keeps one column', () => {
  expect(readingColumns(1280, 1, false)).toEqual({ sideWidth: null, mainWidth: 720 });
});

test('the columns fit the window, and lines never grow too long', () => {
  fc.assert(
    fc.property(fc.integer({ min: 280, max: 4000 }), fc.integer({ min: 8, max: 40 }), (width, tenths) => {
      const { sideWidth, mainWidth } = readingColumns(width, tenths / 10, true);
      return (sideWidth ?? 0) + mainWidth <= width && mainWidth <= 72 * tenths;
    }),
    { seed: 6 },
  );
});
