import { splitText } from '@/core/importing/text/splitRecipe';
import { acceptDrafts, createDraft, discardDraft, reviseDraft } from '@/store/library/drafts';
import { storePhoto } from '@/store/library/photos';
import { readOneThroughGate } from '@/store/library/read';
import {
  selectDrafts,
  selectListedRecipes,
  selectSavedRecipes,
  selectTagIndex,
} from '@/store/library/selectors';
import { changeTag, createTag } from '@/store/library/tags';
import { rateRecipe, removeRecipes, saveEdit } from '@/store/library/write';
import { content, openTestStore } from '../../../support/testStore';

const read = async (app, id) => (await app.dispatch(readOneThroughGate(id, 'edit'))).recipe;
const titles = (app, filter) =>
  selectListedRecipes(app.getState(), { words: '', tagIds: [], onlyLocked: false, ...filter }).map(
    r => r.title,
  );
const TEXT_SOURCE = { kind: 'text', text: '', images: [] };

describe('saving', () => {
  it('parses lines, and is still there after a restart', async () => {
    const app = await openTestStore();
    const id = await app.add({ ingredients: ['1 1/2 cups flour', ' '], steps: ['Bake 25 minutes.'] });
    const restarted = await openTestStore({ database: app.services.database });
    expect(await read(restarted, id)).toMatchObject({
      status: 'active',
      ingredients: [{ text: '1 1/2 cups flour', quantity: 1.5, recipeId: id, order: 0 }],
      steps: [{ durationSec: 1500 }],
    });
  });

  it('moves updatedAt only when something changed, even with the clock set back', async () => {
    const app = await openTestStore();
    const opened = await read(app, await app.add({ steps: ['Stir.'] }));
    app.clock.now -= 1e9;
    await app.dispatch(saveEdit(opened, content({ steps: ['Stir. '] })));
    await app.dispatch(rateRecipe(opened.id, 0));
    expect(await read(app, opened.id)).toEqual(opened);
    await app.dispatch(rateRecipe(opened.id, 4));
    expect((await read(app, opened.id)).updatedAt > opened.updatedAt).toBe(true);
  });

  it('keeps the other version as a draft when two editors cross', async () => {
    const app = await openTestStore();
    const opened = await read(app, await app.add({}));
    await app.dispatch(saveEdit(opened, content({ notes: 'first' })));
    const outcome = await app.dispatch(saveEdit(opened, content({ notes: 'second' })));
    expect(outcome.keptOtherVersion).toBe(true);
    expect((await read(app, opened.id)).notes).toBe('second');
    expect((await read(app, selectDrafts(app.getState())[0].id)).notes).toBe('first');
  });

  it('never points at a photo that a crossing editor has replaced', async () => {
    const app = await openTestStore();
    const [old, replacement] = [
      await app.dispatch(storePhoto('old', 'dish')),
      await app.dispatch(storePhoto('new', 'dish')),
    ];
    const opened = await read(app, await app.add({ photoPath: old }));
    await app.dispatch(saveEdit(opened, content({ photoPath: replacement })));
    await app.dispatch(saveEdit(opened, content({ photoPath: old, notes: 'edited' })));
    expect(await read(app, opened.id)).toMatchObject({ photoPath: replacement, notes: 'edited' });
    expect([...app.services.photos.files.keys()]).toEqual([replacement]);
  });

  it('shows nothing as saved when the write fails', async () => {
    const app = await openTestStore();
    app.services.database.transact = () => Promise.reject(new Error('database or disk is full'));
    await expect(app.add({})).rejects.toThrow('full');
    expect(selectSavedRecipes(app.getState())).toEqual([]);
  });

  it('keeps only an http(s) source', async () => {
    const app = await openTestStore();
    expect((await read(app, await app.add({ sourceUrl: 'javascript:alert(1)' }))).sourceUrl).toBeNull();
  });
});

describe('deleting', () => {
  it('leaves an empty tombstone and frees the photo', async () => {
    const app = await openTestStore();
    const id = await app.add({ notes: 'secret', photoPath: await app.dispatch(storePhoto('dish', 'dish')) });
    await app.dispatch(removeRecipes([id]));
    expect(JSON.parse(app.services.database.tables.recipes.get(id))).toMatchObject({
      deleted: true,
      notes: '',
    });
    expect(app.services.photos.files.size).toBe(0);
    expect(await app.dispatch(readOneThroughGate(id, 'use'))).toEqual({ refusal: 'missing' });
  });
});

describe('damaged records', () => {
  it('are kept, and the rest still opens', async () => {
    const app = await openTestStore();
    const [sound, badRow, badRecord, badBoth] = [
      await app.add({}),
      await app.add({}),
      await app.add({}),
      await app.add({}),
    ];
    const { summaries, recipes } = app.services.database.tables;
    [badRow, badBoth].forEach(id => summaries.set(id, 'null'));
    [badRecord, badBoth].forEach(id => recipes.set(id, '{"id":'));
    const restarted = await openTestStore({ database: app.services.database });
    expect(await read(restarted, sound)).toBeDefined();
    expect(await read(restarted, badRow)).toBeDefined();
    expect(await restarted.dispatch(readOneThroughGate(badRecord, 'use'))).toEqual({ refusal: 'damaged' });
    expect(restarted.getState().library.damagedCount).toBe(1);
    expect(recipes.get(badBoth)).toBe('{"id":');
  });
});

describe('drafts', () => {
  it('open for editing only, keep revisions, and become recipes', async () => {
    const app = await openTestStore();
    const id = await app.dispatch(createDraft(splitText(''), TEXT_SOURCE));
    expect(await app.dispatch(readOneThroughGate(id, 'use'))).toEqual({ refusal: 'draft' });
    expect(await app.dispatch(acceptDrafts([id]))).toBe(0);
    await app.dispatch(reviseDraft(id, content({ title: 'Stew' })));
    expect(await app.dispatch(acceptDrafts([id]))).toBe(1);
    await app.dispatch(discardDraft(id));
    expect(await read(app, id)).toMatchObject({ title: 'Stew', status: 'active', source: null });
  });

  it('leave nothing behind when discarded', async () => {
    const app = await openTestStore();
    const images = [await app.dispatch(storePhoto('page', 'scan'))];
    await app.dispatch(
      discardDraft(await app.dispatch(createDraft(splitText(''), { ...TEXT_SOURCE, images }))),
    );
    expect([app.services.database.tables.recipes.size, app.services.photos.files.size]).toEqual([0, 0]);
  });
});

describe('search and tags', () => {
  it.each([
    ['griess', 'Grießbrei'],
    ['oeufs', 'Œufs mimosa'],
    ['smorrebrod', 'Smørrebrød'],
    ["shepherd's", 'Shepherd’s pie'],
    ['CREME  brulee', 'Crème brûlée'],
  ])('finds %s', async (words, title) => {
    const app = await openTestStore();
    await app.add({ title });
    await app.add({ title: 'Other' });
    expect(titles(app, { words })).toEqual([title]);
  });

  it('searches every field, together with the tag filter', async () => {
    const app = await openTestStore();
    const dinner = await app.dispatch(createTag('Dinner', '#C62F2F'));
    await app.add({ title: 'A', ingredients: ['1 tsp paprika'], tagIds: [dinner] });
    await app.add({ title: 'B', steps: ['Add paprika.'] });
    await app.add({ title: 'C', notes: 'smoked paprika' });
    await app.add({ title: 'D', tagIds: [dinner] });
    expect(titles(app, { words: 'paprika' })).toEqual(['C', 'B', 'A']);
    expect(titles(app, { words: 'paprika', tagIds: [dinner] })).toEqual(['A']);
  });

  it('never touches a recipe when a tag changes', async () => {
    const app = await openTestStore();
    const tag = await app.dispatch(createTag('Dinner', '#C62F2F'));
    expect(await app.dispatch(createTag(' dinner ', '#3557C2'))).toBe(tag);
    const before = await read(app, await app.add({ tagIds: [tag] }));
    await app.dispatch(changeTag(tag, { name: 'Supper' }));
    expect(selectTagIndex(app.getState()).list).toMatchObject([{ name: 'Supper' }]);
    await app.dispatch(changeTag(tag, { deleted: true }));
    expect(selectTagIndex(app.getState()).list).toEqual([]);
    expect(await read(app, before.id)).toEqual(before);
  });
});
