/** Part of an image, each value a share (0 to 1) of the image's width or height. */
export interface ImageRegion {
  /** Which of the imported images. */
  image: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Why Review should point the cook at a line. */
export interface Doubt {
  /** `role`: it may belong in another list. `amount`: a number may be misread. */
  reason: 'role' | 'amount';
  region?: ImageRegion;
}

/** One line of input, with whatever the source knew of it. Web, image and text import all produce these. */
export interface SourceLine {
  text: string;
  /** A blank line, a new block or a wide gap comes before it. */
  gapBefore?: boolean;
  /** The source set it apart: an HTML heading, or clearly larger type. `title` is the strongest on the page. */
  emphasis?: 'title' | 'heading';
  /** The source marked it as a list item outside its text, as `<li>` does. */
  listItem?: 'bullet' | 'number';
  /** Carried over to the line of the draft that this one ends up in. */
  doubt?: Doubt;
}

export interface ImportedLine {
  text: string;
  doubt?: Doubt;
}

/** The one draft type of every import. A section heading is a line that ends in a colon. */
export interface ImportedRecipe {
  /** Empty when none was found. */
  title: string;
  ingredients: ImportedLine[];
  steps: ImportedLine[];
  notes: string;
  servings: number | null;
  prepMin: number | null;
  cookMin: number | null;
  sourceUrl: string | null;
  imageUrl: string | null;
}

/** What Review shows beside a draft. */
export interface ImportSource {
  kind: 'web' | 'image' | 'text' | 'bookmark';
  text: string;
  /** Names in the photo store, upright, in the order that `ImageRegion.image` counts. */
  images: string[];
  /** By line id. */
  doubts: Record<string, Doubt>;
}
