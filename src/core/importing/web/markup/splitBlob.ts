import { stripMarker } from '@/core/importing/text/markers';

const SHORTEST_BLOB = 200;
/** From the surest sign of a lost break to the least sure: a step's number, a missing space, any sentence's end. */
const BREAKS = [
  /(?<=[.!:)] ?)(?<!\d\.)(?=(?:(?:Step|Stap|Schritt|Paso|Étape) \d{1,2}[.:]?|\d{1,2}[.)]) ?\p{Lu})/u,
  /(?<=[\p{Ll})]{2}[.!]|[.!],)(?=\p{Lu}\p{Ll})/u,
  /(?<=(?:\p{L}{5}|[\d)°]\p{L}?)[.!]) (?=\p{Lu}\p{Ll})|(?<=。)/u,
];

/** A method that came as one paragraph, as steps. */
export function splitBlob(blob: string): string[] {
  for (const pattern of blob.length < SHORTEST_BLOB ? BREAKS.slice(0, 1) : BREAKS) {
    const parts = blob.split(pattern);
    if (parts.length > 1) return parts.flatMap(part => stripMarker(part.trim().replace(/,$/, '')).text || []);
  }
  return [blob];
}
