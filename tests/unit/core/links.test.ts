import fc from 'fast-check';
import { asLoneLink, findLink, pageKey, toWebUrl } from '@/core/links';

it.each([
  ['Plum cake & cream\n(https://cook.example/plum?id=4&v=2).', 'https://cook.example/plum?id=4&v=2'],
  ['https://cook.example/Pie_(food)', 'https://cook.example/Pie_(food)'],
  ['cook.example', 'https://cook.example/'],
  ['try cook.example/plum, it is good', 'https://cook.example/plum'],
  ['see www.cook.example!', 'https://www.cook.example/'],
  ['Stir well.Then bake 1.5 hours', null],
  ['javascript:alert(1)', null],
  ['', null],
])('finds the link in %j', (text, link) => expect(findLink(text)).toBe(link));

it('takes a lone link only when nothing else is there', () => {
  expect(asLoneLink(' cook.example/plum\n')).toBe('https://cook.example/plum');
  expect(asLoneLink('Plum cake https://cook.example/plum')).toBeNull();
});

it('judges two links the same without fragment and tracking, but keeps other parameters', () => {
  expect(pageKey('http://www.cook.example/plum/?utm_source=x&id=4#steps')).toBe(
    pageKey('https://cook.example/plum?id=4'),
  );
  expect(pageKey('https://cook.example/plum?id=4')).not.toBe(pageKey('https://cook.example/plum?id=5'));
});

it('only ever gives an http(s) URL', () => {
  const texts = fc.array(fc.oneof(fc.string(), fc.webUrl(), fc.domain())).map(words => words.join(' '));
  fc.assert(
    fc.property(texts, text =>
      [findLink, asLoneLink, toWebUrl].every(read => /^(https?:\/\/|null$)/.test(`${read(text)}`)),
    ),
    { seed: 1 },
  );
});
