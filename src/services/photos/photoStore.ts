import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_NAME } from '@/core/model';
import type { PhotoStore } from './photoStore.types';

export function createPhotoStore(): PhotoStore {
  const folder = new Directory(Paths.document, 'photos');
  const existing = (name: string): File | null => {
    const file = PHOTO_NAME.test(name) ? new File(folder, name) : null;
    return file?.exists ? file : null;
  };
  return {
    async write(photos) {
      folder.create({ idempotent: true, intermediates: true });
      for (const [name, base64] of photos) {
        if (!PHOTO_NAME.test(name)) throw new Error(`Not a photo name: ${name}`);
        new File(folder, name).write(base64, { encoding: 'base64' });
      }
    },
    readBase64: async name => existing(name)?.base64() ?? null,
    async link(name) {
      const file = existing(name);
      return file && { uri: file.uri, release: () => undefined };
    },
    async remove(names) {
      for (const name of names) existing(name)?.delete();
    },
  };
}
