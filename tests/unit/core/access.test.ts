import fc from 'fast-check';
import { compareRecency, decideAccess, isLocked, isSaved } from '@/core/access';

const stamp = fc.nat(9).map(second => `2026-01-01T00:00:0${second}.000Z`);
const row = fc.record({
  updatedAt: stamp,
  createdAt: stamp,
  status: fc.constantFrom('active', 'active', 'draft'),
  deleted: fc.constantFrom(false, false, true),
});
const decide = (rows, premium = false) =>
  decideAccess(Object.fromEntries(rows.map(one => [one.id, one])), premium);

test('the accessible recipes are the first 40 of the sorted library', () => {
  const property = fc.property(fc.array(row, { maxLength: 600, size: 'max' }), fields => {
    const rows: any[] = fields.map((one, index) => ({ ...one, id: `id-${index}`, copyOf: null }));
    const sorted = rows.filter(isSaved).sort(compareRecency);
    const access = decide(rows);
    expect(rows.filter(one => isLocked(access, one)).sort(compareRecency)).toEqual(sorted.slice(40));
  });
  fc.assert(property, { seed: 41 });
});

test('a conflicted copy is locked along with its original', () => {
  const saved = Array.from({ length: 41 }, (_, index) => ({ id: `id-${index + 10}`, status: 'active' }));
  const copyOf = (id): any => ({ id: 'copy', status: 'draft', copyOf: id });
  expect(isLocked(decide(saved), copyOf('id-50'))).toBe(true);
  expect(isLocked(decide(saved), copyOf('id-49'))).toBe(false);
  expect(isLocked(decide(saved, true), copyOf('id-50'))).toBe(false);
});
