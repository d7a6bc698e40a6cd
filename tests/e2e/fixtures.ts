import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startAppServer, startSite } from '../support/appServer';

export { expect };

/** Each test has its own server and recipe site, and fails on a page error or a request to another origin. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    site.stop();
  },
  server: async ({ site }, use) => {
    const server = await startAppServer({ IMPORT_ALLOW_HOSTS: site.host });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  context: async ({ context, server }, use) => {
    const faults = [];
    context.on('weberror', event => faults.push(event.error().stack));
    context.on('request', request => {
      if (/^http/.test(request.url()) && !request.url().startsWith(`${server.url}/`))
        faults.push(request.url());
    });
    await use(context);
    expect(faults).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });

/** A recipe's card in the Library. Its name is the title, then "Locked", stars and tags. */
export const card = (page, title) =>
  page.getByRole('link', { name: new RegExp(`^${title.replace(/[^\w ]/g, '\\$&')}(,|$)`) });

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}
