import fc from 'fast-check';
import { splitLines, splitText } from '@/core/importing/text/splitRecipe';
import { SAMPLES } from './samples';

const OPTIONS = { seed: 4, numRuns: 400 };
const sampleLines = Object.values(SAMPLES).flatMap(({ text }) => text.split('\n'));
const scraps = fc.constantFrom(
  ...sampleLines.flatMap(line => line.split(' ')),
  '(',
  ')',
  '-',
  '1.',
  ':',
  '*',
  '½',
);
const line = fc.oneof(
  fc.constantFrom(...sampleLines),
  fc.array(scraps, { maxLength: 14 }).map(words => words.join(' ')),
  fc.string({ unit: 'binary', maxLength: 12 }),
);

const lettersOf = text => [...text.replace(/[^\p{L}\p{N}]/gu, '')];

/** Markup and markers may be left out, so a line of the draft is some of the source's letters, in their order. */
function isTakenFrom(source, text) {
  let at = 0;
  return lettersOf(text).every(letter => (at = source.indexOf(letter, at) + 1) > 0);
}

function expectNothingInvented(source, { title, ingredients, steps, notes }) {
  const letters = lettersOf(source);
  const lines = [...ingredients, ...steps].map(line => line.text);
  expect([title, ...lines, ...notes.split('\n')].filter(text => !isTakenFrom(letters, text))).toEqual([]);
  expect(
    lettersOf(lines.filter((_, i) => i >= ingredients.length).join('') + notes).length,
  ).toBeLessThanOrEqual(letters.length);
  expect(lines.filter(text => !text || text !== text.trim())).toEqual([]);
}

it('never throws and never invents text, whatever is pasted', () => {
  const texts = fc.array(line, { maxLength: 30, size: 'max' }).map(lines => lines.join('\n'));
  fc.assert(
    fc.property(texts, text => expectNothingInvented(text, splitText(text))),
    OPTIONS,
  );
});

it('never throws and never invents text, whatever a source says of its lines', () => {
  const sourceLine = fc.record(
    {
      text: line,
      gapBefore: fc.boolean(),
      emphasis: fc.constantFrom(undefined, undefined, 'title', 'heading'),
      listItem: fc.constantFrom(undefined, 'bullet', 'number'),
    },
    { requiredKeys: ['text'] },
  );
  fc.assert(
    fc.property(fc.array(sourceLine, { maxLength: 30, size: 'max' }), lines =>
      expectNothingInvented(lines.map(line => line.text).join('\n'), splitLines(lines)),
    ),
    OPTIONS,
  );
});

it('rejoins steps that were wrapped at any width', () => {
  const steps = [
    'Warm the oil in a heavy pot and soften the leeks with a pinch of salt for about 10 minutes, stirring now and then.',
    'Add the barley and stir until the grains smell nutty. Pour in 2 litres of stock and bring it slowly to the boil.',
    'Serve hot.',
  ];
  fc.assert(
    fc.property(fc.integer({ min: 32, max: 100 }), fc.boolean(), (width, isNumbered) => {
      const wrap = text => text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n');
      const method = isNumbered
        ? steps.map((step, i) => wrap(`${i + 1}. ${step}`)).join('')
        : steps.map(wrap).join('\n');
      const recipe = splitText(`Barley stew\n\n3 leeks\n200 g barley\n\n${method}`);
      expect(recipe.steps.map(step => step.text)).toEqual(steps);
    }),
    OPTIONS,
  );
});
