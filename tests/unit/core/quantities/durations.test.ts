import fc from 'fast-check';
import { findDurations } from '@/core/quantities/durations';

const minutesIn = text => findDurations(text).map(({ seconds }) => seconds / 60);

test.each([
  ['bake 25 minutes', [25]],
  ['Braise 2 hours 10 minutes', [130]],
  ['Fry 4 min, then bake 18–22 minutes', [4, 22]],
  ['Steam for 1 hour and 30 minutes.', [90]],
  ['Steam 1 hr. 30 min.', [90]],
  ['Steam 1 hour, 30 minutes', [90]],
  ['Steam for 1 hour. 10 minutes before the end, add the peas.', [60, 10]],
  ['Boil 5 minutes and 2 minutes later drain', [5, 2]],
  ['Prove 1½ hours, or 1 1/2 - 2 hrs', [90, 120]],
  ['Prove 1-1/2 hours', [90]],
  ['Roast 45 minutes to 1 hour', [60]],
  ['Roast 1 hour 15 minutes to 1 hour 30 minutes', [90]],
  ['Chill for half an hour', [30]],
  ['Chill for 1/2 an hour', [30]],
  ['Chill for an hour and a half, covered', [90]],
  ['Chill an hour and half the pears will sink', [60]],
  ['Boil three-quarters of an hour', [45]],
  ['Boil twenty-five minutes', [25]],
  ['Boil two or three minutes', [3]],
  ['Stir a minute or two', [2]],
  ['Blanch 30 seconds, then 5 more minutes', [0.5, 5]],
  ['After a 10-minute rest', [10]],
  ['Bake at 200 - 10 mins', [10]],
  ['Bake 1:30 hours', [90]],
  ['Bake 20min', [20]],
  ['Cuire 1h30, puis 1 h 15 min', [90, 75]],
  ['Cuire 1 h à 180°', [60]],
  ['Laisser une demi-heure, puis un quart d’heure', [30, 15]],
  ['Cuire 10 à 15 mn', [15]],
  ['1,5 Std. garen, dann eine halbe Stunde ruhen', [90, 30]],
  ['10 bis 12 Min. backen, eine Viertelstunde kühlen', [12, 15]],
  ['Cocer media hora, luego una hora y media', [30, 90]],
  ["Cuocere mezz'ora, poi un'ora e 10 minuti", [30, 70]],
  ['Asse por meia hora e mais 5 minutos', [30, 5]],
  ['Laat een half uur, dan een kwartier, dan anderhalf uur staan', [30, 15, 90]],
  ['BAKE 25 MINUTES', [25]],
  ['Add 2 minced shallots and 3 mint sprigs to a second bowl', []],
  ['Stir for a few minutes; marinate 2 days; wait 0 minutes', []],
  ['Chocolate, min. 70%', []],
])('%s', (text, minutes) => {
  expect(minutesIn(text)).toEqual(minutes);
});

test('a duration spans its words, both ends of a range included', () => {
  const text = 'Then bake 18–22 minutes more.';
  const [{ start, end }] = findDurations(text);
  expect(text.slice(start, end)).toBe('18–22 minutes');
});

test('hours and minutes add up, whatever surrounds them', () => {
  const prose = fc.constantFrom('', 'Cover; ', 'At 180°C, ', '(', 'Add 2 eggs. ');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 48 }),
      fc.integer({ min: 1, max: 59 }),
      prose,
      (hours, minutes, before) => {
        expect(minutesIn(`${before}${hours} h ${minutes} min.`)).toEqual([hours * 60 + minutes]);
      },
    ),
    { seed: 4 },
  );
});

test('any text gives whole, positive seconds that do not overlap', () => {
  const pieces = [
    '1',
    '0',
    '30',
    '½',
    '/',
    '-',
    '.',
    ':',
    ' ',
    ' ',
    'h',
    'min',
    'hour',
    'half',
    'an',
    'and',
    'to',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 16 }), parts =>
      findDurations(parts.join('')).every(
        ({ start, seconds }, i, all) =>
          Number.isInteger(seconds) && seconds > 0 && start >= (all[i - 1]?.end ?? 0),
      ),
    ),
    { seed: 4, numRuns: 3000 },
  );
});
