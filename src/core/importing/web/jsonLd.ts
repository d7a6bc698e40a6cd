export type SchemaNode = Record<string, unknown>;

export function findJsonLdRecipe(html: string): SchemaNode | null {
  for (const [, block = ''] of html.matchAll(/<script[^<>]*ld\+json[^<>]*>([^]*?)<\/script/gi)) {
    const queue: unknown[] = [];
    try {
      queue.push(JSON.parse(block));
    } catch {
      continue;
    }
    for (const value of queue) {
      if (typeof value !== 'object' || value === null) continue;
      if ([(value as SchemaNode)['@type']].flat().includes('Recipe')) return value as SchemaNode;
      for (const child of Object.values(value)) queue.push(child);
    }
  }
  return null;
}
