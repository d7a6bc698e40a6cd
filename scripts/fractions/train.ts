// Trains the network that reads fraction glyphs and checks digits: npx tsx scripts/fractions/train.ts FONT_FILE...
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LAYER_SIZES, type Network, runNetwork } from '@/core/importing/image/amounts/glyphNetwork';
import { between, type Example, makeExamples, pick } from './examples';
import { drawTypefaces } from './typefaces';

const EXAMPLES = 400_000;
const STEPS = 1_600_000;
const RATE = 0.012;
const TARGET = path.join(__dirname, '../../src/core/importing/image/amounts/glyphWeights.json');

function descend(weights: Float32Array, inputs: Float32Array, errors: Float32Array, rate: number): void {
  const size = errors.length;
  for (let i = 0; i <= inputs.length; i++) {
    const step = rate * (i < inputs.length ? inputs[i]! : 1);
    if (step === 0) continue;
    for (let j = 0, at = i * size; j < size; j++, at++) weights[at]! -= step * errors[j]!;
  }
}

/** One step of gradient descent. Returns the chance that the network gave the right answer. */
function learn(network: Network, { shape, answer }: Example, rate: number): number {
  const { units, chances } = runNetwork(network, shape);
  if (chances[answer]! > 0.995) return 1;
  const errors = chances.map((chance, i) => chance - Number(i === answer));
  const blame = units.map((unit, i) =>
    unit > 0
      ? errors.reduce((total, error, j) => total + error * network.output[i * errors.length + j]!, 0)
      : 0,
  );
  descend(network.output, units, errors, rate);
  descend(network.hidden, shape, blame, rate);
  return chances[answer]!;
}

/** One signed byte a weight. */
function pack(weights: Float32Array): { scale: number; bytes: string } {
  const scale = weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127;
  const bytes = Int8Array.from(weights, weight => Math.round(weight / scale));
  return { scale, bytes: Buffer.from(bytes.buffer).toString('base64') };
}

async function main(): Promise<void> {
  const typefaces = await drawTypefaces(process.argv.slice(2));
  const examples: Example[] = [];
  while (examples.length < EXAMPLES) examples.push(...makeExamples(pick(typefaces)));
  const noise = (length: number): Float32Array => Float32Array.from({ length }, () => between(-0.1, 0.1));
  const network = { hidden: noise(LAYER_SIZES.hidden), output: noise(LAYER_SIZES.output) };
  let right = 0;
  for (let step = 1; step <= STEPS; step++) {
    right += Number(learn(network, pick(examples), RATE * (1 - step / STEPS)) > 0.5);
    if (step % (STEPS / 10) > 0) continue;
    console.log(`${step} steps: ${((1000 * right) / STEPS).toFixed(1)}% right`);
    right = 0;
  }
  await writeFile(
    TARGET,
    `${JSON.stringify({ hidden: pack(network.hidden), output: pack(network.output) }, null, 2)}\n`,
  );
}

void main();
