// One entry, so that the HTML parser loads as one chunk when a page is first imported.
export { extractRecipe } from './web/extractRecipe';
export { readableText } from './web/readableText';
