import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { filesAt } from './files.mjs';

const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_USERS = ['App.tsx', 'src', 'node_modules/react-native-paper/src'];

/** Any quoted word may be an icon's name, and so may its outlined twin, which code tends to derive. */
function possibleNames() {
  const sources = ICON_USERS.flatMap(filesAt).filter(file => /\.tsx?$/.test(file));
  const quoted = /(?<=['"`])[a-z\d-]+(?=['"`])/g;
  const words = sources.flatMap(file => readFileSync(file, 'utf8').match(quoted) ?? []);
  return new Set(words.flatMap(word => [word, `${word}-outline`]));
}

/** Writes the icon font and its table of names with only the icons in use, for metro.config.js to swap in. */
export async function writeIconSubset(folder) {
  const names = possibleNames();
  const table = JSON.parse(readFileSync(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'));
  const kept = Object.fromEntries(Object.entries(table).filter(([name]) => names.has(name)));
  const font = readFileSync(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`);
  const subset = await subsetFont(font, String.fromCodePoint(...Object.values(kept)));
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'MaterialCommunityIcons.json'), JSON.stringify(kept));
  writeFileSync(path.join(folder, 'MaterialCommunityIcons.ttf'), subset);
}
