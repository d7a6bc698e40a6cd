import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** The file itself, or every file in the folder at any depth, in a fixed order. */
export function filesAt(place) {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap(name => filesAt(path.join(place, name)));
}
