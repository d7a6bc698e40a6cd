import { cancelQueue, importLinks, restoreQueue, retryFailedLinks } from '@/store/bookmarks/queue';
import { openTestStore } from '../../../support/testStore';

const mockPage = jest.fn();
jest.mock('@/store/importing/importPage', () => ({
  importPage:
    (url, { signal }) =>
    () =>
      mockPage(url, signal),
}));

const links = (...places) => places.map(place => ({ url: `https://${place}`, title: place }));
const states = app => app.getState().bookmarks.jobs.map(job => job.error ?? job.state);
const settle = () => new Promise(resolve => setTimeout(resolve));
const hangOnSlow = async (url, signal) =>
  url.includes('slow')
    ? new Promise((_, reject) => signal.addEventListener('abort', reject))
    : { draftId: 'd' };

test('works on four sites at a time and one link of each, until cancelled', async () => {
  mockPage.mockImplementation(hangOnSlow);
  const app = await openTestStore();
  const running = app.dispatch(
    importLinks(
      links('a.test/1', 'a.test/slow', 'www.a.test/3', ...[...'bcde'].map(site => `${site}.test/slow`)),
    ),
  );
  await settle();
  expect(states(app)).toEqual(['done', 'running', 'pending', 'running', 'running', 'running', 'pending']);
  app.dispatch(cancelQueue());
  await running;
  expect(states(app)).toEqual(['done', ...Array(6).fill('Cancelled')]);
});

test('after a restart, only the unfinished links are retried', async () => {
  mockPage.mockImplementation(hangOnSlow);
  const before = await openTestStore();
  void before.dispatch(importLinks(links('a.test/1', 'a.test/slow')));
  await settle();
  const app = await openTestStore({ preferences: before.services.preferences });
  await app.dispatch(restoreQueue());
  expect(states(app)).toEqual(['done', 'Interrupted when the app closed']);
  mockPage.mockReset().mockResolvedValue({ failure: 'noRecipe' });
  await app.dispatch(retryFailedLinks());
  expect(states(app)).toEqual(['done', 'No recipe found']);
  expect(mockPage).toHaveBeenCalledTimes(1);
});

test('offline, nothing is queued', async () => {
  const app = await openTestStore({ isOnline: async () => false });
  await app.dispatch(importLinks(links('a.test/1')));
  expect(app.getState()).toMatchObject({
    bookmarks: { jobs: [] },
    notices: [{ text: 'Needs a connection' }],
  });
});
