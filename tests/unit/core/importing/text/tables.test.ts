import { draftOf } from './samples';

const ingredientsOf = cells =>
  draftOf(['Rösti', 'Ingredients', ...cells, 'Method', 'Grate and fry.'].join('\n')).ingredients;

it('joins amounts to the names after them', () => {
  expect(ingredientsOf(['1 kg', 'potatoes', 'salt', '2', 'onions'])).toEqual([
    '1 kg potatoes',
    'salt',
    '2 onions',
  ]);
});

it('joins amounts to the names before them', () => {
  const cells = ['potatoes', '1 kg', 'onions', '2', 'butter', '50 g'];
  expect(ingredientsOf(cells)).toEqual(['potatoes 1 kg', 'onions 2', 'butter 50 g']);
});
