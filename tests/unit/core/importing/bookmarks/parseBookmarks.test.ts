import fc from 'fast-check';
import { freshPlaces, markDuplicates } from '@/core/importing/bookmarks/bookmark';
import { parseBookmarks } from '@/core/importing/bookmarks/parseBookmarks';
import { pageKey } from '@/core/links';

const link = (path, title = path) =>
  `<DT><A HREF="https://cook.example/${path}" ICON_URI="https://icon.example/">${title}</A>\n`;
const folder = (name, inside) => `<DT><H3 FOLDED>${name}</H3>\n<DD>About it\n<DL><p>\n${inside}</DL><p>\n`;
const rows = html => parseBookmarks(html).map(({ folder, title }) => `${folder}|${title}`);

test('links belong to the folder around them, after a subfolder too', () => {
  const inside = folder(
    'Food',
    link('a') + folder('Soups &amp; stews', link('b')) + folder('Empty', '') + link('c'),
  );
  expect(rows(`<H1>Bookmarks</H1><DL><p>${inside}${link('d')}</DL>`)).toEqual([
    'Food|a',
    'Food / Soups & stews|b',
    'Food|c',
    '|d',
  ]);
});

test('a heading above a plain list stands for its folder', () => {
  expect(rows('<h1>Later</h1><ul><li><a href="http://a.example">Pie\n crust</a></li></ul>')).toEqual([
    'Later|Pie crust',
  ]);
});

test('keeps web links only, with their queries, and ends a link that was left open', () => {
  const html = `<DL><DT><A HREF="place:sort=8">Recent<DT><A HREF="javascript:x()">Tool</A><DT><A HREF="http://a.example/?a=1&copy=2&amp;b=3">Open<DD>Words${link('z', '')}`;
  expect(parseBookmarks(html)).toMatchObject([
    { url: 'http://a.example/?a=1&copy=2&b=3', title: 'Open' },
    { title: 'https://cook.example/z' },
  ]);
});

test('any tree of folders gives each link once, with its path', () => {
  const { tree } = fc.letrec(tie => ({
    tree: fc.array(fc.oneof({ maxDepth: 4 }, fc.nat(), tie('tree')), { maxLength: 4 }),
  }));
  const write = items =>
    items
      .map((item, place) => (Array.isArray(item) ? folder(`F${place}`, write(item)) : link(item)))
      .join('');
  const expected = (items, path) =>
    items.flatMap((item, place) =>
      Array.isArray(item) ? expected(item, [...path, `F${place}`]) : `${path.join(' / ')}|${item}`,
    );
  fc.assert(
    fc.property(tree, items => void expect(rows(write(items))).toEqual(expected(items, []))),
    { seed: 10 },
  );
});

test('refuses endless nesting, and takes a long flat list', () => {
  expect(parseBookmarks('<DL>'.repeat(100_000))).toBeNull();
  expect(parseBookmarks(link('a').repeat(3000))).toHaveLength(3000);
});

test('duplicates are judged without fragment and tracking, and at most 500 links are offered', () => {
  const paths = ['a', 'a#top', 'b?utm_source=x', 'a?page=2', ...Array(600).keys()];
  const choices = markDuplicates(
    parseBookmarks(paths.map(path => link(path)).join('')),
    new Set([pageKey('http://www.cook.example/b/')]),
  );
  expect(choices.slice(0, 4).map(choice => choice.duplicate)).toEqual([null, 'file', 'library', null]);
  expect(freshPlaces(choices)).toHaveLength(500);
});
