import { LONGEST_PASTED_TEXT } from '@/core/importing/text/splitRecipe';
import { readableText } from '@/core/importing/web/readableText';
import { page } from './pages';

test('gives one block a line, without menus, scripts or styles', () => {
  const body = `<style>p { color: red }</style><p>Salt &amp;\n <b>pepper</b><br>Oil</p><script>go("<p>")</script>
    <table><tr><td>2<td>eggs</table><!-- <p>Old</p> -->`;
  expect(readableText(page(body))).toBe('Barley pot\nSalt & pepper\nOil\n2 eggs');
});

test('keeps a page whose whole content sits in a misnamed box', () => {
  expect(readableText('<div class="post comments"><h1>Tea</h1><p>Boil water.</p></div>')).toBe(
    'Tea\nBoil water.',
  );
});

test('fits the field for pasted text', () => {
  expect(readableText('<p>Stir well.</p>'.repeat(30_000))).toHaveLength(LONGEST_PASTED_TEXT);
});
