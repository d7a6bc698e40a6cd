import { readFacts } from '@/core/importing/text/facts';

it.each([
  ['Serves 4-6', { servings: 4 }],
  ['Makes 12 muffins', { servings: 12 }],
  ['Makes 2 cups', { servings: null }],
  ['Yield: 2 pizzas, 8 servings', { servings: 8 }],
  ['Yield: 10 servings 1x', { servings: 10 }],
  ['Nombre de personnes4', { servings: 4 }],
  ['Ingredienti per 6 tortini', { servings: 6 }],
  ['Zutaten für 2 Personen', { servings: 2 }],
  ['Prep: 2 hours hours 20 minutes minutes', { prepMin: 140 }],
  ['Prep Time: 00:20 Cook Time: 01:00', { prepMin: 20, cookMin: 60 }],
  ['Author: Ada Prep Time: 5 minutesCook Time: 10-15 minutesCategory: Soup', { prepMin: 5, cookMin: 15 }],
  ['10 min prep, 1 hr cook', { prepMin: 10, cookMin: 60 }],
  ['Temps de cuisson : 1h30', { cookMin: 90 }],
  ['Total time: 45 min', { prepMin: null, cookMin: null }],
])('reads %j', (line, facts) => {
  expect(readFacts(line)).toMatchObject(facts);
});

it.each([
  'Cook 5 minutes more, until the onions are soft and golden.',
  'Divide the dough into 8 portions and roll them thin.',
  'Serve with 2 eggs',
  'Calories per serving: 470',
])('finds no facts in %j', line => {
  expect(readFacts(line)).toBeNull();
});
