import { findPlace, offsetOfPlace } from '@/core/readingPlace';

const linesOf = height =>
  Array.from({ length: 20 }, (_, index) => ({ id: `${index}`, top: index * height, height }));
const view = { offset: 430, height: 600 };

test.each([
  ['the one in the middle', view, null, '7'],
  ['the one after a tick', view, '4', '5'],
  ['the middle, when the tick is out of view', view, '1', '7'],
  ['one set flush with the top', { offset: 400, height: 600 }, null, '4'],
  ['none at the top of the page', { offset: 0, height: 600 }, null, undefined],
])('the line being read is %s', (_, viewport, ticked, id) => {
  expect(findPlace(linesOf(100), viewport, ticked)?.id).toBe(id);
});

test('a line keeps its height on screen, and moves up only to stay whole', () => {
  const place = findPlace(linesOf(100), view, null);
  const topOnScreen = height => 7 * height - offsetOfPlace(place, linesOf(height)[7], view.height);
  expect([80, 100, 300, 400, 900].map(topOnScreen)).toEqual([270, 270, 270, 200, 0]);
});

test('halfway through a very long line stays halfway', () => {
  const place = findPlace(linesOf(2000), { offset: 1000, height: 600 }, null);
  expect(offsetOfPlace(place, linesOf(4000)[0], 600)).toBe(2000);
});
