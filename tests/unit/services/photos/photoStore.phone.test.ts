import { File, Paths } from 'expo-file-system';
import { createPhotoStore } from '@/services/photos/photoStore';

it('keeps photos as files under relative names, and removes them', async () => {
  const photos = createPhotoStore();
  await photos.write([['a.jpg', '/9j/AAEC']]);
  expect(await photos.readBase64('a.jpg')).toBe('/9j/AAEC');
  expect((await photos.link('a.jpg')).uri).toBe(new File(Paths.document, 'photos', 'a.jpg').uri);
  await photos.remove(['a.jpg', 'missing.jpg']);
  expect(await photos.link('a.jpg')).toBeNull();
});

it('refuses a name that would leave the photo folder', async () => {
  await expect(createPhotoStore().write([['../a.jpg', 'AAAA']])).rejects.toThrow('Not a photo name');
});
