import { randomUUID } from 'node:crypto';

/** A stamp on the morning at which the test backend's clock starts, 10:00. */
export const at = time => new Date(`2027-01-01T${time}Z`).toISOString();

export function recipeRecord({
  ingredients = ['200 g barley'],
  steps = ['Simmer.'],
  ...fields
}: Record<string, any> = {}): any {
  const lines = texts => texts.map(text => ({ id: randomUUID(), text }));
  return {
    kind: 'recipe',
    id: randomUUID(),
    title: 'Barley soup',
    createdAt: at('08:00'),
    updatedAt: at('09:00'),
    ingredients: lines(ingredients),
    steps: lines(steps),
    ...fields,
  };
}

export function tagRecord(fields = {}): any {
  const stamps = { createdAt: at('08:00'), updatedAt: at('09:00') };
  return { kind: 'tag', id: randomUUID(), name: 'Dinner', color: '#C62F2F', ...stamps, ...fields };
}
