import { readFileSync } from 'node:fs';
import { createDatabase } from '@/services/storage/database';
import { readOneThroughGate } from '@/store/library/read';
import {
  selectDrafts,
  selectListedRecipes,
  selectSavedRecipes,
  selectTagIndex,
} from '@/store/library/selectors';
import { provideDatabase } from '../support/expoSqliteOnNode';
import { openTestStore } from '../support/testStore';

jest.mock('expo-sqlite', () => require('../support/expoSqliteOnNode'));

it('opens, whole, what release 1 stored on a phone', async () => {
  provideDatabase('released.db', readFileSync('tests/data/v1/phone.sqlite'));
  const { dispatch, getState } = await openTestStore({ database: createDatabase('released') });
  expect(selectSavedRecipes(getState())).toHaveLength(1);
  expect(selectDrafts(getState())).toMatchObject([{ title: 'Flatbread' }]);
  const [tag] = selectTagIndex(getState()).list;
  const [{ id }] = selectListedRecipes(getState(), {
    words: 'redcurrants',
    tagIds: [tag.id],
    onlyLocked: false,
  });
  expect((await dispatch(readOneThroughGate(id, 'use'))).recipe).toMatchObject({
    title: 'Rødgrød',
    servings: 4,
    rating: 4,
    notes: 'Keeps for two days.',
    photoPath: expect.stringMatching(/\.jpg$/),
    ingredients: [{ quantity: 500 }, { text: 'To serve:' }, { quantity: 1.5 }],
    steps: [{ durationSec: 600 }, { text: 'Chill.' }],
  });
});
