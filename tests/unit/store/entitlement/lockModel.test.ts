import fc from 'fast-check';
import { subscribe } from '@/store/entitlement/billing';
import { markTime } from '@/store/entitlement/evaluate';
import { startEntitlement } from '@/store/entitlement/start';
import { libraryOpened, searchTextLoaded } from '@/store/library/slice';
import { readOneThroughGate, readThroughGate } from '@/store/library/read';
import { selectListedRecipes, selectIsLocked } from '@/store/library/selectors';
import { changeTag, createTag } from '@/store/library/tags';
import { rateRecipe, removeRecipes, saveEdit } from '@/store/library/write';
import { exportFile } from '@/store/recipeFile/exportFile';
import { importFile } from '@/store/recipeFile/importFile';
import { asSaved, newDraft, summaryOf } from '@/core/recipes';
import { writeRecipe } from '@/services/storage/records';
import { content, nextId, openTestStore } from '../../../support/testStore';

const DAY = 86_400_000;
const SEQUENCES = 10_000;

// Few distinct stamps, so that the tie-breaks decide who is among the 40.
const stamp = second => new Date(Date.parse('2026-01-01') + second * 1000).toISOString();
const STOCK = Array.from({ length: 44 }, (_, index) => {
  const draft = newDraft(nextId(), stamp(index % 3), content({ notes: 'secret' }));
  const recipe = asSaved(draft, stamp(10 + (index % 2)), 'seed');
  const rows: any[] = [];
  const text = writeRecipe({ put: (table, key, value) => rows.push({ table, key, value }) } as any, recipe);
  return {
    recipe,
    rows,
    text,
    summary: summaryOf(recipe),
    rank: (index % 2) * 1000 + (index % 3) * 100 - index,
  };
});

/** The real store, beside a reference: ids in order of recency, and the day on which premium ends. */
async function openWorld(size) {
  const real = await openTestStore();
  const stock = STOCK.slice(0, size);
  const { tables } = real.services.database;
  for (const { rows } of stock) rows.forEach(({ table, key, value }) => tables[table].set(key, value));
  const summaries = stock.map(({ summary }) => summary);
  real.dispatch(libraryOpened({ deviceId: 'here', summaries, tags: [], damaged: 0 }));
  real.dispatch(searchTextLoaded(stock.map(({ recipe, text }) => [recipe.id, text])));
  await real.dispatch(startEntitlement());

  const order = [...stock].sort((a, b) => b.rank - a.rank).map(({ recipe }) => recipe.id);
  const model = { order, day: 0, paidUntil: 0 };
  const open = () => (model.day < Math.max(60, model.paidUntil) ? model.order : model.order.slice(0, 40));
  // Counted from the oldest, where the lock is.
  const pick = place => model.order[model.order.length - 1 - place]!;
  const toFront = id => (model.order = [id, ...model.order.filter(other => other !== id)]);
  return { ...real, model, open, pick, toFront, records: tables.recipes as Map<string, unknown> };
}

/** Each resolves to the ids of the saved recipes that it should change. */
const STEPS = {
  async create({ add, toFront }) {
    const id = await add({ notes: 'secret' });
    toFront(id);
    return [id];
  },
  async edit({ dispatch, pick, open, toFront }, place) {
    const id = pick(place);
    const { recipe } = await dispatch(readOneThroughGate(id, 'edit'));
    const tagIds = [await dispatch(createTag('Dinner', '#C62F2F'))];
    if (recipe) await dispatch(saveEdit(recipe, { ...recipe, tagIds, notes: `${recipe.notes}!` }));
    if (!open().includes(id)) return [];
    toFront(id);
    return [id];
  },
  async rate({ dispatch, getState, pick, open, toFront }, place) {
    const id = pick(place);
    await dispatch(rateRecipe(id, (getState().library.recipes[id].rating % 5) + 1));
    if (!open().includes(id)) return [];
    toFront(id);
    return [id];
  },
  async remove({ dispatch, pick, model }, place) {
    const id = pick(place);
    await dispatch(removeRecipes([id]));
    model.order = model.order.filter(other => other !== id);
    return [];
  },
  async retag({ dispatch }, number) {
    const id = await dispatch(createTag('Dinner', '#C62F2F'));
    await dispatch(changeTag(id, number % 2 ? { deleted: true } : { name: `Supper ${number}` }));
    return [];
  },
  async import({ dispatch, toFront }, number) {
    const recipes = Array.from({ length: 1 + (number % 3) }, () => ({
      id: nextId(),
      title: 'Stew',
      notes: 'secret',
    }));
    const bytes = Buffer.from(JSON.stringify({ format: 'recipe-file', version: 1, recipes }));
    await dispatch(importFile({ size: bytes.length, eachChunk: take => take(bytes) }));
    recipes.forEach(({ id }) => toFront(id));
    return recipes.map(({ id }) => id);
  },
  async purchase({ dispatch, model }) {
    await dispatch(subscribe());
    model.paidUntil = Math.max(model.paidUntil, model.day) + 365;
    return [];
  },
  async wait({ dispatch, clock, model }, number) {
    const days = [1, 59, 60, 60, 365, 425][number]!;
    clock.now += days * DAY;
    model.day += days;
    dispatch(markTime());
    return [];
  },
};

function same(actual, expected) {
  // `expect` alone would take most of the run.
  if (String(actual) !== String(expected)) expect(actual).toEqual(expected);
}

async function exportedIds({ dispatch, model }) {
  let text = '';
  const file = {
    append: part => (text += part),
    size: () => text.length,
    handOver: async () => 'downloaded',
  };
  await dispatch(exportFile(model.order.slice(38), 'export', { create: () => file } as any));
  return text
    ? JSON.parse(text)
        .recipes.map(({ id }) => id)
        .reverse()
    : [];
}

test('whatever happens, the accessible recipes are those of the reference, and locking changes none', async () => {
  // The purchase's short delay passes at once, and the minute's look at the clock is the `wait` step.
  const realTimeout = setTimeout;
  global.setTimeout = ((task, delay) => void (delay < 1000 && Promise.resolve().then(task))) as any;
  let lockedStates = 0;
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'wait'), fc.nat(5));
  const sequences = fc.array(step, { minLength: 2, maxLength: 8 });
  const property = fc.asyncProperty(fc.integer({ min: 39, max: 44 }), sequences, async (size, steps) => {
    const world = await openWorld(size);
    const { dispatch, getState, model, open, records } = world;
    for (const [name, number] of steps) {
      const before = new Map(records);
      const touched = await STEPS[name](world, number);
      const changed = model.order.filter(id => records.get(id) !== before.get(id));
      same(changed.sort(), touched.sort());
      same(
        model.order.filter(id => !selectIsLocked(getState(), id)),
        open(),
      );
      const found = selectListedRecipes(getState(), { words: 'secret', tagIds: [], onlyLocked: false });
      same(
        found.map(({ id }) => id),
        open(),
      );
      if (open().length < model.order.length) lockedStates++;
    }
    const read = await dispatch(readThroughGate(model.order.slice(38), 'use'));
    same(
      read.flatMap(({ recipe }) => recipe?.id ?? []),
      open().slice(38),
    );
    same(await exportedIds(world), open().slice(38));
  });
  await fc
    .assert(property, { numRuns: SEQUENCES, seed: 40 })
    .finally(() => (global.setTimeout = realTimeout));
  expect(lockedStates).toBeGreaterThan(SEQUENCES / 2);
}, 300_000);
