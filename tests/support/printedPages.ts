import sharp from 'sharp';

const FONT = require.resolve('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf');

/** Prints blocks of text on a page, as a PNG. Sizes are in pixels, and a block wraps at its `width`. */
export async function printPage(
  blocks,
  { width = 1200, height = 1500, paper = 'white', ink = 'black' } = {},
) {
  const layers = blocks.map(async ({ text, x = 80, y, size = 32, width }) => ({
    left: x,
    top: y,
    input: await sharp({
      text: {
        text: `<span foreground="${ink}">${text}</span>`,
        font: `Lora ${size}`,
        fontfile: FONT,
        width,
        spacing: 8,
        rgba: true,
      },
    })
      .png()
      .toBuffer(),
  }));
  return sharp({ create: { width, height, channels: 3, background: paper } })
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
}

/** The page as a phone sees it: tilted on a table, in a shadow, a little soft. */
export async function photograph(page, degrees = 3) {
  const { data, info } = await sharp(page)
    .rotate(degrees, { background: '#543' })
    .toBuffer({ resolveWithObject: true });
  const shadow = `<svg width="${info.width}" height="${info.height}"><linearGradient id="s"><stop stop-color="#fed"/><stop offset="1" stop-color="#665"/></linearGradient><rect width="100%" height="100%" fill="url(#s)"/></svg>`;
  return sharp(data)
    .blur(0.8)
    .composite([{ input: Buffer.from(shadow), blend: 'multiply' }])
    .jpeg({ quality: 75 })
    .toBuffer();
}

export const OAT_BISCUITS = {
  title: 'Ginger Oat Biscuits',
  ingredients: [
    '1½ cups rolled oats',
    '¾ cup brown sugar',
    '125 g soft butter',
    '1 egg',
    '¼ tsp baking soda',
    '⅓ cup chopped ginger',
  ],
  steps: [
    'Beat the butter with the sugar until it is pale, then add the egg and beat again.',
    'Fold in the oats, the soda and the ginger, and chill the dough for 20 minutes.',
    'Bake spoonfuls on a lined tray for 12 minutes, until the edges are brown.',
  ],
};

/** A cookbook page with the ingredients in a sidebar, a running head and a page number. */
export function printRecipe({ title, ingredients, steps }, colours = {}) {
  return printPage(
    [
      { text: 'TEATIME BAKING', x: 900, y: 40, size: 20 },
      { text: title, y: 130, size: 64 },
      { text: ['Ingredients', ...ingredients.map(line => `• ${line}`)].join('\n'), y: 270 },
      {
        text: ['Method', ...steps.map((step, i) => `${i + 1}. ${step}`)].join('\n'),
        x: 560,
        y: 270,
        width: 560,
      },
      { text: '47', y: 1420, size: 22 },
    ],
    colours,
  );
}

/** What an engine reports for rows of `[x, y, text, size]`, with every letter 0.6 sizes wide. */
export function reportedPage(rows, { width = 1200, height = 1600, angle = 0 } = {}) {
  const lines = rows.map(([x, y, text, size = 20]) => ({
    size,
    angle,
    words: [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const left = x + index * 0.6 * size;
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      return {
        text: word,
        x: left * cos - y * sin,
        y: left * sin + y * cos,
        width: word.length * 0.6 * size,
      };
    }),
  }));
  return { width, height, lines };
}

/** Rows one below the other. An empty string leaves half a row of space. */
export function column(x, top, texts) {
  let y = top - 40;
  return texts.flatMap(text => {
    y += text ? 40 : 20;
    return text ? [[x, y, text]] : [];
  });
}

export const wordingOf = ({ title, ingredients, steps }) => ({
  title,
  ingredients: ingredients.map(line => line.text),
  steps: steps.map(line => line.text),
});
