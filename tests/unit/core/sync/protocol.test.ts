import fc from 'fast-check';
import { asSaved, newDraft } from '@/core/recipes';
import { fromPullReply, toPullReply } from '@/core/sync/protocol';
import { recipeOfRecord, recordOfRecipe, recordSchema } from '@/core/sync/record';
import { compareVersions } from '@/core/sync/versions';
import { at, recipeRecord } from '../../../support/syncRecords';
import { content, nextId } from '../../../support/testStore';

const overTheWire = value => JSON.parse(JSON.stringify(value));
const lines = fc.array(
  fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('1½ cups oats', 'Bake 20 min')),
);

test('any saved recipe comes back as it was', () => {
  const recipes = fc.array(
    fc.record({ notes: fc.string({ unit: 'binary' }), ingredients: lines, steps: lines }),
  );
  fc.assert(
    fc.property(recipes, contents => {
      const saved = contents.map(fields =>
        asSaved(newDraft(nextId(), at('09:00'), content(fields)), at('09:00'), nextId()),
      );
      const records = saved.map(recipe => recordSchema.parse(overTheWire(recordOfRecipe(recipe))));
      const page = fromPullReply(overTheWire(toPullReply({ epoch: 'e', since: 's', more: false, records })));
      expect(page.records.map(record => recipeOfRecord(record as any))).toEqual(
        saved.map(recipe => ({ ...recipe, syncState: 'synced' })),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('of two versions, both sides name the same winner, and only equal ones tie', () => {
  const base = recipeRecord();
  const version = fc.record({
    updatedAt: fc.constantFrom(at('09:00'), at('09:01')),
    title: fc.constantFrom('A', 'B'),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(version, version, (one, two) => {
      const [a, b] = [recordSchema.parse({ ...base, ...one }), recordSchema.parse({ ...base, ...two })];
      expect(compareVersions(a, b) + compareVersions(b, a)).toBe(0);
      expect(compareVersions(a, b) === 0).toBe(JSON.stringify(one) === JSON.stringify(two));
      if (one.updatedAt > two.updatedAt) expect(compareVersions(a, b)).toBe(1);
    }),
    { seed: 1 },
  );
});
