/** One byte a pixel, row by row. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

/** In pixels; `right` and `bottom` are just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the word's left end, at half the height of its line. */
export interface PrintedWord extends Point {
  text: string;
  /** Measured along the line. */
  width: number;
  /** From 0 to 1, where the engine tells. */
  confidence?: number;
  /** It holds a number that may be misread. */
  doubtful?: boolean;
}

export interface PrintedLine {
  words: PrintedWord[];
  /** The height of its capitals. */
  size: number;
  /** Clockwise, in radians. */
  angle: number;
}

/** What either engine read, in pixels of the upright image. Lines come in any order. */
export interface PrintedPage {
  width: number;
  height: number;
  lines: PrintedLine[];
}

export interface UprightPage extends PrintedPage {
  /** The clockwise quarter turns that made the image upright. */
  quarterTurns: number;
}
