export interface PhotoLink {
  uri: string;
  release(): void;
}

/** Files on phones, Blobs on web. A name is never reused for other bytes. */
export interface PhotoStore {
  /** Stores `[name, base64]` pairs. */
  write(photos: readonly (readonly [name: string, base64: string])[]): Promise<void>;
  readBase64(name: string): Promise<string | null>;
  /** An address that an image view can show. */
  link(name: string): Promise<PhotoLink | null>;
  remove(names: readonly string[]): Promise<void>;
}

/** Redraws an image as an upright JPEG with no metadata, and returns it as base64. */
export type EncodeJpeg = (uri: string, longestSide: number, quality: number) => Promise<string>;
