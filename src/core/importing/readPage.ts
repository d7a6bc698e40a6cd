// One entry, so that the HTML parser loads as one chunk when it is first needed.
export { parseBookmarks } from './bookmarks/parseBookmarks';
export { extractRecipe } from './web/extractRecipe';
export { readableText } from './web/readableText';
