import type { ByteSource } from '@/core/recipeFile/read';

export interface IncomingFile extends ByteSource {
  text(): Promise<string>;
}

/** `handedOver`: the share sheet took over, and the cook may have cancelled there. */
export type Handover = 'handedOver' | 'downloaded';

/** A file on its way out of the app, written piece by piece. */
export interface OutgoingFile {
  /** Bytes so far. */
  size(): number;
  append(content: string | Uint8Array): void;
  /** Opens the share sheet. A browser downloads instead when it has none, or when the purpose is `export`. */
  handOver(purpose: 'export' | 'share'): Promise<Handover>;
}

export interface Files {
  /** Any file can be picked, since a renamed one is as good. Null when the cook cancels. */
  pick(): Promise<IncomingFile | null>;
  /** A file that another app opened with this one. Null for any other address, and always on web. */
  receive(uri: string): Promise<IncomingFile | null>;
  create(name: string, mimeType: string): OutgoingFile;
}

export const CHUNK_BYTES = 4 * 1024 * 1024;
