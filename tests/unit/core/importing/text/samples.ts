import { splitText } from '@/core/importing/text/splitRecipe';

/** The draft with its lines as plain strings. */
export function draftOf(text) {
  const { ingredients, steps, ...rest } = splitText(text);
  return { ...rest, ingredients: ingredients.map(line => line.text), steps: steps.map(line => line.text) };
}

/** One invented text of each kind that cooks paste, with the draft that it should give. */
export const SAMPLES = {
  'a copied recipe card': {
    text: `Print Recipe
4.9 from 12 votes
Smoky Bean Bake
A pantry supper that my whole family asks for every week.
Prep Time10 minutes mins
Cook Time1 hour hr 5 minutes mins
Course: Main
Servings: 4
Equipment
Baking dish
Ingredients
1x2x3x
▢ 2 cans white beans
▢ 1 tsp smoked paprika
▢ Salt
Crumb Topping
▢ 50 g breadcrumbs
Cook Mode Prevent your screen from going dark
Instructions
Stir the beans and paprika together in the dish.
Finish the Bake
Scatter with crumbs and bake for 25 minutes.
Notes
Swap in chickpeas if you like.
Nutrition
Calories: 310kcal | Protein: 14g | Fat: 3g
Tried this recipe? Let us know how it was!`,
    draft: {
      title: 'Smoky Bean Bake',
      ingredients: [
        '2 cans white beans',
        '1 tsp smoked paprika',
        'Salt',
        'Crumb Topping:',
        '50 g breadcrumbs',
      ],
      steps: [
        'Stir the beans and paprika together in the dish.',
        'Finish the Bake:',
        'Scatter with crumbs and bake for 25 minutes.',
      ],
      notes:
        'A pantry supper that my whole family asks for every week.\nEquipment\nBaking dish\nSwap in chickpeas if you like.',
      servings: 4,
      prepMin: 10,
      cookMin: 65,
    },
  },
  'a whole copied page': {
    text: `Skip to content
Home
Chicken Recipes
Soups
Subscribe
Parsnip Soup
By Ada Finch
Jump to recipe

I first made this parsnip soup on a wet holiday, and I love it still.

Yields:
4 servings
Prep Time:
5 mins
Ingredients
600 g

parsnips, chopped

1

onion

800 ml

vegetable stock

Directions
Step 1

Soften the onion and parsnips in a large pan.

Step 2

Add the stock, simmer for 20 minutes and blend.

You may also like
Carrot Soup
12 Soups for Winter
Comments
Add a pinch of curry powder and simmer it longer, it is even better.
© 2026 Finch Kitchen`,
    draft: {
      title: 'Parsnip Soup',
      ingredients: ['600 g parsnips, chopped', '1 onion', '800 ml vegetable stock'],
      steps: [
        'Soften the onion and parsnips in a large pan.',
        'Add the stock, simmer for 20 minutes and blend.',
      ],
      notes: 'I first made this parsnip soup on a wet holiday, and I love it still.',
      servings: 4,
      prepMin: 5,
    },
  },
  Markdown: {
    text: `---
title: "Miso Noodles"
tags: ['quick']
---

![A bowl](bowl.jpg)

*Serves 2 · Prep 5 min · Cook 10 min*

## Ingredients

| Amount | Ingredient |
|---|---|
| 200 g | noodles |
| 2 tbsp | [white miso](/miso) |

## Steps

1. **Boil** the noodles.

   Keep a ladle of the water.
2. Toss with the miso.

> Tip: add an egg.

[Original recipe](https://noodle.example/miso)`,
    draft: {
      title: 'Miso Noodles',
      ingredients: ['200 g noodles', '2 tbsp white miso'],
      steps: ['Boil the noodles. Keep a ladle of the water.', 'Toss with the miso.'],
      notes: 'Tip: add an egg.',
      servings: 2,
      prepMin: 5,
      cookMin: 10,
      sourceUrl: 'https://noodle.example/miso',
    },
  },
  'a chat message': {
    text: 'hey! for the pancakes you need 2 eggs, 1 cup flour, 1 cup milk and a pinch of salt. whisk it all together, then fry 2 min a side',
    draft: {
      title: 'pancakes',
      ingredients: ['2 eggs', '1 cup flour', '1 cup milk', 'a pinch of salt'],
      steps: ['whisk it all together, then fry 2 min a side'],
    },
  },
  'several chat messages': {
    text: `[18:02, 03/04/2026] Mum: here's the lentil soup recipe
[18:02, 03/04/2026] Mum: 1 onion
200g red lentils
1 litre stock
cumin
[18:04, 03/04/2026] Mum: fry the onion til soft
[18:04, 03/04/2026] Mum: add everything else and simmer 20 mins
[18:09, 03/04/2026] Jo: thanks!!`,
    draft: {
      title: 'lentil soup',
      ingredients: ['1 onion', '200g red lentils', '1 litre stock', 'cumin'],
      steps: ['fry the onion til soft', 'add everything else and simmer 20 mins'],
    },
  },
  'a social caption': {
    text: `🍋 CREAMY LEMON ORZO 🍋
Save this for later!
.
.
What you need 👇
🧅 1 shallot, diced
🍚 200g orzo
🧂 Salt & pepper

How to 👩‍🍳
1️⃣ Soften the shallot in oil
2️⃣ Add orzo + 500ml water, simmer 10 mins

Follow @orzofan for more!
#pasta #easydinner`,
    draft: {
      title: 'CREAMY LEMON ORZO',
      ingredients: ['1 shallot, diced', '200g orzo', 'Salt & pepper'],
      steps: ['Soften the shallot in oil', 'Add orzo + 500ml water, simmer 10 mins'],
      notes: '',
    },
  },
  'a caption without its line ends': {
    text: 'Smashed potatoes 🥔 Ingredients: 🥔 500g baby potatoes 🫒 3 tbsp olive oil 🌿 rosemary Method: 1. Boil for 15 min. 2. Smash and roast. #potatoes #yum',
    draft: {
      title: 'Smashed potatoes',
      ingredients: ['500g baby potatoes', '3 tbsp olive oil', 'rosemary'],
      steps: ['Boil for 15 min.', 'Smash and roast.'],
    },
  },
  'a quoted e-mail': {
    text: `From: Ann Lee <ann@mail.example>
To: Bo
Subject: Fwd: Gran's flapjacks

Hi Bo,

On 2 May 2026, at 09:00, Gran <gran@mail.example> wrote:
> 250 g oats
> 125 g butter
> 2 tbsp golden syrup
>
> Melt the butter and the syrup in a large pan over a low heat and
> then stir in the oats until they are all coated.
>
> Press into a tin and bake at 180C for 20 minutes, until golden.
> Cut while it is still warm.

Sent from my phone`,
    draft: {
      title: "Gran's flapjacks",
      ingredients: ['250 g oats', '125 g butter', '2 tbsp golden syrup'],
      steps: [
        'Melt the butter and the syrup in a large pan over a low heat and then stir in the oats until they are all coated.',
        'Press into a tin and bake at 180C for 20 minutes, until golden. Cut while it is still warm.',
      ],
    },
  },
  'a terse note': {
    text: 'dal\n1 cup lentils\nturmeric\nonion\nboil lentils w turmeric 20 min\nfry onion in ghee\ntip over top',
    draft: {
      title: 'dal',
      ingredients: ['1 cup lentils', 'turmeric', 'onion'],
      steps: ['boil lentils w turmeric 20 min', 'fry onion in ghee', 'tip over top'],
    },
  },
  'ingredients on one line': {
    text: `Guacamole
Ingredients: 3 avocados, 1 lime (juice, zest), 1/2 red onion, finely chopped, coriander, salt and pepper
Method: Mash the avocados. Stir in the rest.`,
    draft: {
      title: 'Guacamole',
      ingredients: [
        '3 avocados',
        '1 lime (juice, zest)',
        '1/2 red onion, finely chopped',
        'coriander',
        'salt and pepper',
      ],
      steps: ['Mash the avocados. Stir in the rest.'],
    },
  },
  "an old cookbook's paragraph": {
    text: `SPONGE CAKE.--Three eggs, one cup of sugar, one and a half cups of
flour, one teaspoonful of baking powder, and a little salt. Beat the
eggs very light, add the sugar, then the flour. Serves six.`,
    draft: {
      title: 'SPONGE CAKE',
      ingredients: [
        'Three eggs',
        'one cup of sugar',
        'one and a half cups of flour',
        'one teaspoonful of baking powder',
        'a little salt',
      ],
      steps: ['Beat the eggs very light, add the sugar, then the flour. Serves six.'],
      servings: 6,
    },
  },
  'components that each have both lists': {
    text: `Apple pie

Pastry
200 g flour
100 g butter
Rub the butter into the flour and chill.

Filling
4 apples
50 g sugar
Slice the apples, toss with the sugar and bake for 40 minutes.`,
    draft: {
      title: 'Apple pie',
      ingredients: ['Pastry:', '200 g flour', '100 g butter', 'Filling:', '4 apples', '50 g sugar'],
      steps: [
        'Rub the butter into the flour and chill.',
        'Slice the apples, toss with the sugar and bake for 40 minutes.',
      ],
    },
  },
  'steps ahead of the ingredients': {
    text: 'Omelette\n\nMethod\nWhisk the eggs with the milk.\nPour into a hot pan.\n\nIngredients\n3 eggs\n2 tbsp milk',
    draft: {
      title: 'Omelette',
      ingredients: ['3 eggs', '2 tbsp milk'],
      steps: ['Whisk the eggs with the milk.', 'Pour into a hot pan.'],
    },
  },
};
