import sharp from 'sharp';

/** The files that the stand-ins know, by URI. */
export const files = new Map();
let saved = 0;

function toImageRef({ data, info }) {
  return {
    data,
    width: info.width,
    height: info.height,
    release() {},
    async saveAsync({ compress, base64 }) {
      const jpeg = await sharp(data)
        .jpeg({ quality: compress * 100 })
        .toBuffer();
      const uri = `file:///cache/${saved++}.jpg`;
      files.set(uri, jpeg);
      return {
        uri,
        width: info.width,
        height: info.height,
        base64: base64 ? jpeg.toString('base64') : undefined,
      };
    },
  };
}

/** expo-image-manipulator's object API, on sharp. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let pending = sharp(source.data ?? files.get(source), { autoOrient: true })
        .png()
        .toBuffer({ resolveWithObject: true });
      const apply = change => {
        pending = pending.then(({ data }) => change(sharp(data)).toBuffer({ resolveWithObject: true }));
        return context;
      };
      const context = {
        resize: size => apply(image => image.resize(size)),
        rotate: degrees => apply(image => image.rotate(degrees)),
        crop: ({ originX, originY, ...size }) =>
          apply(image => image.extract({ left: originX, top: originY, ...size })),
        renderAsync: () => pending.then(toImageRef),
        release() {},
      };
      return context;
    },
  },
};

export const fileSystem = {
  File: class {
    constructor(uri) {
      this.delete = () => files.delete(uri);
    }
  },
};

function toElement(text, { left, top, width, height }, turn) {
  const cornerPoints = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ].map(([x, y]) => turn({ x: left + x, y: top + y }));
  const [xs, ys] = [cornerPoints.map(({ x }) => x), cornerPoints.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {
    text,
    cornerPoints,
    frame: { left: x, top: y, width: Math.max(...xs) - x, height: Math.max(...ys) - y },
  };
}

/** A page's lines in the shape that ML Kit's native modules resolve with. `turn` moves each corner. */
export function toMlKitResult({ lines }, turn = point => point) {
  const blocks = lines.map(({ words, size }) => {
    const text = words.map(word => word.text).join(' ');
    const box = (first, last) => ({
      left: first.x,
      top: first.y - size / 2,
      width: last.x + last.width - first.x,
      height: size * (/[gjpqy]/.test(text) ? 1.3 : 1.05),
    });
    const line = {
      ...toElement(text, box(words[0], words.at(-1)), turn),
      recognizedLanguages: [{ languageCode: 'en' }],
    };
    return {
      ...line,
      lines: [{ ...line, elements: words.map(word => toElement(word.text, box(word, word), turn)) }],
    };
  });
  return { text: blocks.map(block => block.text).join('\n'), blocks };
}
