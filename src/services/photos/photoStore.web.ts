import { fromByteArray, toByteArray } from 'base64-js';
import { connectIndexedDb } from '@/services/storage/indexedDb.web';
import type { PhotoStore } from './photoStore.types';

const PHOTOS = 'photos';

export function createPhotoStore(): PhotoStore {
  const connect = connectIndexedDb('recipe-photos', [database => database.createObjectStore(PHOTOS)]);
  const read = async (name: string): Promise<Blob | undefined> => (await connect()).get(PHOTOS, name);
  return {
    async write(photos) {
      const blobs = photos.map(([name, base64]) => {
        return { name, blob: new Blob([toByteArray(base64) as BlobPart], { type: 'image/jpeg' }) };
      });
      const { store, done } = (await connect()).transaction(PHOTOS, 'readwrite', { durability: 'strict' });
      await Promise.all([done, ...blobs.map(({ name, blob }) => store.put(blob, name))]);
    },
    async readBase64(name) {
      const blob = await read(name);
      return blob ? fromByteArray(new Uint8Array(await blob.arrayBuffer())) : null;
    },
    async link(name) {
      const blob = await read(name);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async remove(names) {
      const { store, done } = (await connect()).transaction(PHOTOS, 'readwrite');
      await Promise.all([done, ...names.map(name => store.delete(name))]);
    },
  };
}
