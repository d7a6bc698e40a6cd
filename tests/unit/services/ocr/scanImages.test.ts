import TextRecognition from '@react-native-ml-kit/text-recognition';
import sharp from 'sharp';
import { readPage } from '@/core/importing/image/readPage';
import { scanImages } from '@/services/ocr/scanImages';
import { startTesseract } from '@/services/ocr/tesseract';
import { decodeImage, MODEL_FOLDER } from '../../../../scripts/extract/imageFiles';
import { files, toMlKitResult } from '../../../support/phoneImageStandIns';
import { OAT_BISCUITS, printRecipe, wordingOf } from '../../../support/printedPages';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('../../../support/phoneImageStandIns').imageManipulator);
jest.mock('expo-file-system', () => require('../../../support/phoneImageStandIns').fileSystem);
jest.setTimeout(120_000);

const PAGE = 'file:///page.png';
const MISREADINGS = { '1½': '1V2', '¾': '34', '¼': 'Y4', '⅓': '%' };
const NOTHING = { text: '', blocks: [] };
const { recognize } = TextRecognition;

let printed;
let reading;
beforeAll(async () => {
  printed = await printRecipe(OAT_BISCUITS);
  // Tesseract says where the words are. The fractions are then spoilt, as ML Kit may spoil them.
  const engine = startTesseract(1, { langPath: MODEL_FOLDER });
  reading = await readPage(await decodeImage(printed), engine.read, () => {});
  await engine.stop();
  for (const word of reading.lines.flatMap(line => line.words))
    word.text = MISREADINGS[word.text] ?? word.text;
});
beforeEach(() => {
  files.clear();
  files.set(PAGE, printed);
  recognize.mockReset().mockResolvedValue(toMlKitResult(reading));
});

const scan = (quarterTurns = 0, options = {}) =>
  scanImages([{ uri: PAGE, quarterTurns }], {
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });

async function expectUpright({ recipe, uprightUris }) {
  expect(wordingOf(recipe)).toEqual(OAT_BISCUITS);
  expect([...files.keys()]).toEqual([PAGE, ...uprightUris]);
  expect(await sharp(files.get(uprightUris[0])).metadata()).toMatchObject({ width: 1200, height: 1500 });
}

test('ML Kit’s lines become the recipe, with fractions read from the pixels and no stray files', async () => {
  const onProgress = jest.fn();
  expect(toMlKitResult(reading).text).toContain('1V2 cups');
  await expectUpright(await scan(0, { onProgress }));
  expect(onProgress).toHaveBeenLastCalledWith(0, 1);
});

test('lines without corner points, which Android may give, are placed by their frames', async () => {
  const result = JSON.parse(
    JSON.stringify(toMlKitResult(reading), (key, value) => (key === 'cornerPoints' ? undefined : value)),
  );
  recognize.mockResolvedValue(result);
  await expectUpright(await scan());
});

describe('a page on its side', () => {
  beforeEach(async () => files.set(PAGE, await sharp(printed).rotate(90).toBuffer()));

  test('is turned as the cook asked', async () => {
    await expectUpright(await scan(3));
    expect(recognize).toHaveBeenCalledTimes(1);
  });

  test('is turned by the direction of its lines', async () => {
    recognize.mockResolvedValueOnce(toMlKitResult(reading, ({ x, y }) => ({ x: 1500 - y, y: x })));
    await expectUpright(await scan());
    expect(recognize).toHaveBeenCalledTimes(2);
  });

  test('is tried each way round if nothing is read', async () => {
    for (let turn = 0; turn < 3; turn++) recognize.mockResolvedValueOnce(NOTHING);
    await expectUpright(await scan());
  });
});

test('a picture that ML Kit fails on gives an empty draft and the picture', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  const { recipe, uprightUris } = await scan();
  expect(wordingOf(recipe)).toEqual({ title: '', ingredients: [], steps: [] });
  expect([...files.keys()]).toEqual([PAGE, ...uprightUris]);
});

test('a build without ML Kit fails with the cause', async () => {
  recognize.mockRejectedValue(new Error("The package doesn't seem to be linked."));
  await expect(scan()).rejects.toThrow('linked');
});

test('cancelling rejects while ML Kit is still at work', async () => {
  const controller = new AbortController();
  recognize.mockImplementation(() => new Promise(() => controller.abort()));
  await expect(scan(0, { signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' });
});
