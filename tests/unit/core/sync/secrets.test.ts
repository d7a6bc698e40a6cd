import fc from 'fast-check';
import { formatLibraryKey, parseLibraryKey } from '@/core/sync/secrets';

const KEY = '0123456789abcdef0123456789abcdef';

test('a shown key reads back', () => {
  expect(formatLibraryKey(KEY)).toBe('0123-4567-89AB-CDEF-0123-4567-89AB-CDEF');
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9a-f]{32}$/), key => parseLibraryKey(formatLibraryKey(key)) === key),
    { seed: 1 },
  );
});

test.each([
  ' 0123 4567 89ab cdef\n0123 4567 89ab cdef\n',
  '“0123–4567–89AB–CDEF–0123–4567–89AB–CDEF”.',
  '\u200bOl23-4567-89AB-CDEF-oI23-4567-89AB-CDEF',
])('reads %j as people type or paste it', text => {
  expect(parseLibraryKey(text)).toBe(KEY);
});

test.each(['', KEY.slice(1), `${KEY}0`, `x${KEY.slice(1)}`])('%j is no key', text => {
  expect(parseLibraryKey(text)).toBeNull();
});
