import fc from 'fast-check';
import { changeTag, createTag } from '@/store/library/tags';
import { removeRecipes } from '@/store/library/write';
import { backUp, deliver, openBackend, openDevice, wipe } from '../../support/testBackend';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 1000);
const SEED = Number(process.env.SYNC_SEED ?? 9);
const HOUR = 3_600_000;
const CLOCK_OFFSETS = [0, HOUR, -HOUR];

const device = fc.nat(2);
const pick = fc.nat(1);
const fault = fc.constantFrom(
  'none',
  'none',
  'requestLost',
  'replyLost',
  'repeated',
  'replayed',
  'editMeanwhile',
);
const action = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('edit'), device, pick, withPhoto: fc.boolean() }) },
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constant('sync'), device, faults: fc.array(fault, { maxLength: 3 }) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('create', 'remove', 'tag', 'removeTag'), device, pick }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('wait'), ms: fc.constantFrom(1, 1000, 240_000, HOUR) }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('reset', 'backUp', 'restore') }) },
);

let backend;
let worlds = 0;
const seen = { crossings: 0, restamps: 0, resets: 0, lostReplies: 0 };
beforeAll(async () => (backend = await openBackend()));
afterAll(() => backend.close());

/** Three devices of one library. Each save carries a new label in every line, and notes the one it replaced. */
async function openWorld() {
  await wipe(backend.database);
  const address = `10.0.${++worlds >> 8}.${worlds & 255}`;
  const saves: { id: string; label: string; replaced?: string; deleted?: boolean }[] = [];
  let faults: string[] = [];
  let lastPush;
  let labels = 0;

  const devices: any[] = [];
  for (const [index, offset] of CLOCK_OFFSETS.entries()) {
    const adapter = async request => {
      const fault = faults.shift();
      if (fault === 'requestLost') throw new Error('lost');
      if (fault === 'repeated') await deliver(backend.app, request, address);
      if (fault === 'replayed' && lastPush) await deliver(backend.app, lastPush, address);
      const reply = await deliver(backend.app, request, address);
      if (request.url === '/sync/push') lastPush = request;
      if (reply.data.includes('"ahead"')) seen.restamps++;
      if (fault === 'editMeanwhile') await actions.edit({ device: index, pick: 0 });
      if (fault === 'replyLost' && ++seen.lostReplies) throw new Error('lost');
      return reply;
    };
    devices.push(await openDevice({ adapter, now: () => backend.clock.now + offset }));
  }

  const labelled = async (device, withPhoto) => {
    const label = `save ${++labels}`;
    const photoPath = withPhoto ? `save-${labels}.jpg` : null;
    if (photoPath) await device.services.photos.write([[photoPath, btoa(label)]]);
    return {
      title: label,
      notes: label,
      photoPath,
      ingredients: Array(1 + (labels % 3)).fill(label),
      steps: [label],
    };
  };
  const choose = (records, pick) => records.sort((a, b) => (a.id < b.id ? -1 : 1))[pick % records.length];
  const liveTags = ({ getState }) => Object.values<any>(getState().library.tags).filter(tag => !tag.deleted);
  let restore;

  const actions = {
    async create({ device }) {
      const fields = await labelled(devices[device], false);
      saves.push({ id: await devices[device].add(fields), label: fields.title });
    },
    async edit({ device, pick, withPhoto = false }) {
      const recipe = choose([...devices[device].saved()], pick);
      if (!recipe) return actions.create({ device });
      const fields = await labelled(devices[device], withPhoto);
      await devices[device].edit(recipe.id, fields);
      saves.push({ id: recipe.id, label: fields.title, replaced: recipe.title });
    },
    async remove({ device, pick }) {
      const recipe = choose([...devices[device].saved()], pick);
      if (!recipe) return;
      await devices[device].dispatch(removeRecipes([recipe.id]));
      saves.push({ id: recipe.id, label: '', replaced: recipe.title, deleted: true });
    },
    async tag({ device, pick }) {
      const tag = liveTags(devices[device])[pick];
      const name = `tag ${++labels}`;
      await devices[device].dispatch(tag ? changeTag(tag.id, { name }) : createTag(name, '#C62F2F'));
    },
    async removeTag({ device }) {
      const [tag] = liveTags(devices[device]);
      if (tag) await devices[device].dispatch(changeTag(tag.id, { deleted: true }));
    },
    async sync({ device, faults: planned }) {
      faults = [...planned];
      await devices[device].sync();
      faults = [];
    },
    wait({ ms }) {
      backend.clock.now += ms;
      // No network holds a request for minutes.
      if (ms > 1000) lastPush = undefined;
    },
    reset: () => ++seen.resets && wipe(backend.database),
    backUp: async () => (restore = await backUp(backend.database)),
    restore: () => restore?.(),
  };

  await actions.create({ device: 0 });
  await devices[0].sync();
  await actions.backUp();
  for (const device of devices.slice(1)) await device.join(devices[0]);
  return { devices, actions, saves };
}

async function everythingOn(device) {
  const { recipes, tags } = device.getState().library;
  const all = await Promise.all(Object.keys(recipes).sort().map(device.stored));
  const withoutSaves = ({ saves, ...recipe }) => recipe;
  return {
    all,
    shared: { tags, recipes: all.filter((recipe: any) => recipe.status === 'active').map(withoutSaves) },
  };
}

function isWhole(recipe, photos) {
  const texts = [recipe.notes, ...[...recipe.ingredients, ...recipe.steps].map(line => line.text)];
  const lineCount = 1 + (Number(recipe.title.slice(5)) % 3);
  const hasItsPhoto = !recipe.photoPath || photos.files.get(recipe.photoPath) === btoa(recipe.title);
  return texts.every(text => text === recipe.title) && recipe.ingredients.length === lineCount && hasItsPhoto;
}

async function check(schedule) {
  const { devices, actions, saves } = await openWorld();
  for (const step of schedule) await actions[step.type](step);
  // A third round, because the last device may be the one to notice a restored backup.
  for (const device of [...devices, ...devices, ...devices.slice(0, 2)]) {
    expect(await device.sync()).toMatchObject({ failure: null, leftBehind: [] });
  }

  const [first, ...others] = await Promise.all(devices.map(everythingOn));
  for (const other of others) expect(other.shared).toEqual(first.shared);
  const records = [...first.shared.recipes, ...Object.values<any>(first.shared.tags)];
  expect(records.filter(record => record.syncState !== 'synced')).toEqual([]);

  const everywhere = [first, ...others].flatMap(({ all }, index) =>
    all
      .filter(recipe => !recipe.deleted)
      .map(recipe => ({ ...recipe, isWhole: isWhole(recipe, devices[index].services.photos) })),
  );
  expect(everywhere.filter(recipe => !recipe.isWhole)).toEqual([]);

  const replaced = new Set(saves.map(save => save.replaced));
  const lastSaves = saves.filter(save => save.deleted || !replaced.has(save.label));
  const kept = new Set(everywhere.map(recipe => recipe.title));
  expect(lastSaves.filter(save => !save.deleted && !kept.has(save.label))).toEqual([]);

  for (const recipe of first.shared.recipes) {
    const rivals = lastSaves.filter(save => save.id === recipe.id);
    const copies = everywhere.filter(({ copyOf }) => copyOf === recipe.id);
    seen.crossings += copies.length;
    // Where no edits crossed, the last one stands, be it a deletion, and nobody is left with a draft.
    if (rivals.length === 1) expect([recipe.title, copies]).toEqual([rivals[0].label, []]);
  }
}

test(`three devices converge and lose no edit in ${SCHEDULES} schedules`, async () => {
  const schedules = fc.array(action, { minLength: 8, maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(schedules, check), { seed: SEED, numRuns: SCHEDULES });
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(SCHEDULES / 5);
}, 600_000);
