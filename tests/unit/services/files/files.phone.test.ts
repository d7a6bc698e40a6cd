import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '@/services/files/files';
import { CHUNK_BYTES } from '@/services/files/files.types';

const mockDisk = new Map();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
    get size() {
      return mockDisk.get(this.uri).length;
    }
    create = () => mockDisk.set(this.uri, '');
    write = (text, { append }) => mockDisk.set(this.uri, (append ? mockDisk.get(this.uri) : '') + text);
    copy = async to => mockDisk.set(to.uri, mockDisk.get(this.uri));
    open() {
      let offset = 0;
      return { readBytes: length => mockDisk.get(this.uri).slice(offset, (offset += length)), close() {} };
    }
  }
  return { File, Directory: File, FileMode: {}, Paths: { cache: 'file:///cache' } };
});

test('a file from "open with" is read whole, in chunks', async () => {
  mockDisk.set('content://mail/7', 'x'.repeat(CHUNK_BYTES + 5));
  const lengths = [];
  await (await files.receive('content://mail/7')).eachChunk(async bytes => lengths.push(bytes.length));
  expect(lengths).toEqual([CHUNK_BYTES, 5]);
});

test('a web address and a cancelled picker give no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect([await files.receive('https://cook.example/a.json'), await files.pick()]).toEqual([null, null]);
});

test('an export is written in pieces and handed to the share sheet', async () => {
  const file = files.create('Dal.recipehog.json', 'application/json');
  ['{', '}'].forEach(file.append);
  await file.handOver('export');
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, mockDisk.get(uri), options]).toEqual([
    'file:///cache/outgoing/Dal.recipehog.json',
    '{}',
    { mimeType: 'application/json' },
  ]);
});
