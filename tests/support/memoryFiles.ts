/** A file to import, from text, bytes or a value to write as JSON. */
export function fileOf(content, chunkSize = 4096) {
  const bytes = Buffer.from(
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  return {
    size: bytes.length,
    async eachChunk(take) {
      for (let start = 0; start < bytes.length; start += chunkSize)
        await take(bytes.subarray(start, start + chunkSize));
    },
  };
}

export const recipeFile = recipes => ({ format: 'recipe-file', version: 1, recipes });

/** Collects an export in `written`. */
export function memoryFiles() {
  const written = { name: '', text: '' };
  const create = name => {
    written.name = name;
    return {
      size: () => written.text.length,
      append: text => (written.text += text),
      handOver: async () => 'downloaded',
    };
  };
  return { written, create };
}
