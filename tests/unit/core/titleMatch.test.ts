import { matchTitle } from '@/core/titleMatch';

const TITLES = [
  'Lemon rice',
  'Lemon rice pudding',
  'Shepherd’s pie',
  'Mac & cheese',
  'Grießbrei',
  'Stir-fry',
  'Dal',
  'DAL',
  '麻婆豆腐',
];
const recipes = TITLES.map(title => ({ title }));

test.each([
  ['Lemon rice.', 'Lemon rice'],
  ['rice pudding', 'Lemon rice pudding'],
  ["shepherd's pie", 'Shepherd’s pie'],
  ['mac and cheese', 'Mac & cheese'],
  ['griessbrei', 'Grießbrei'],
  ['stir fry', 'Stir-fry'],
  ['麻婆豆腐', '麻婆豆腐'],
])('"%s" means %s', (name, title) => {
  expect(matchTitle(recipes, name)).toEqual({ title });
});

test.each(['lemon', 'dal', 'pudd', 'ice pudding', 'toast', '', ' ?'])('"%s" is not clear', name => {
  expect(matchTitle(recipes, name)).toBeNull();
});
