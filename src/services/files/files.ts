import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { CHUNK_BYTES, type Files, type IncomingFile } from './files.types';

/** Each folder holds its latest file only. An outgoing one must outlive the share sheet, which may close early. */
function freshFile(folderName: 'incoming' | 'outgoing', name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

// Android cannot read most other apps' content addresses in chunks, and access to them does not last.
async function bringIn(uri: string, by: 'copy' | 'move'): Promise<IncomingFile> {
  const file = freshFile('incoming', 'file');
  await new File(uri)[by](file);
  return {
    size: file.size,
    text: () => file.text(),
    async eachChunk(take) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (let left = file.size; left > 0; left -= CHUNK_BYTES) {
          await take(handle.readBytes(Math.min(left, CHUNK_BYTES)));
          // Reading is synchronous, so the screen gets a turn between chunks.
          await new Promise(resolve => setTimeout(resolve));
        }
      } finally {
        handle.close();
      }
    },
  };
}

export const files: Files = {
  async pick() {
    const uri = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]?.uri;
    return uri ? bringIn(uri, 'move') : null;
  },
  receive: async uri => (/^(file|content):\/\//.test(uri) ? bringIn(uri, 'copy') : null),
  create(name, mimeType) {
    const file = freshFile('outgoing', name);
    file.create();
    return {
      size: () => file.size,
      append: content => file.write(content, { append: true }),
      async handOver() {
        await shareAsync(file.uri, { mimeType });
        return 'handedOver';
      },
    };
  },
};
