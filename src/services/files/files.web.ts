import { getDocumentAsync } from 'expo-document-picker';
import { followLink, showShareSheet } from '../sharing/browser.web';
import { CHUNK_BYTES, type Files } from './files.types';

const DOWNLOAD_START_MS = 60_000;

export const files: Files = {
  async pick() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    const { file } = asset;
    return {
      size: file.size,
      text: () => file.text(),
      async eachChunk(take) {
        for (let start = 0; start < file.size; start += CHUNK_BYTES) {
          await take(new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer()));
        }
      },
    };
  },
  receive: async () => null,
  create(name, type) {
    // The browser can keep Blobs on disk, which it cannot do for strings.
    const parts: Blob[] = [];
    return {
      size: () => parts.reduce((sum, part) => sum + part.size, 0),
      append: content => void parts.push(new Blob([content as BlobPart])),
      async handOver(purpose) {
        const file = new File(parts, name, { type });
        // A Blob that the browser had no room for fails only when it is read.
        await file.slice(-1).arrayBuffer();
        if (purpose === 'share' && (await showShareSheet({ files: [file] }))) return 'handedOver';
        const href = URL.createObjectURL(file);
        followLink({ href, download: name });
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
        return 'downloaded';
      },
    };
  },
};
