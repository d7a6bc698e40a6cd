import { SHAPE_LENGTH } from './glyphShape';

export const FRACTIONS = '½¼¾⅓⅔⅛⅜⅝⅞';
/** The network's answers. Engines take g for 9 and z for 2. The last stands for anything else. */
export const GLYPHS = `${FRACTIONS}0123456789/gz?`;
const HIDDEN_UNITS = 112;

/** Two dense layers. Each has one row of weights for each input, and then a row of biases. */
export interface Network {
  hidden: Float32Array;
  output: Float32Array;
}

export const LAYER_SIZES = {
  hidden: (SHAPE_LENGTH + 1) * HIDDEN_UNITS,
  output: (HIDDEN_UNITS + 1) * GLYPHS.length,
};

function applyLayer(weights: Float32Array, inputs: Float32Array, size: number): Float32Array {
  const outputs = weights.slice(inputs.length * size);
  for (let i = 0; i < inputs.length; i++) {
    const input = inputs[i]!;
    if (input === 0) continue;
    for (let j = 0, at = i * size; j < size; j++, at++) outputs[j]! += input * weights[at]!;
  }
  return outputs;
}

/** The chance of each of `GLYPHS`, and the hidden layer's values, which training needs. */
export function runNetwork(network: Network, shape: Float32Array): Record<'units' | 'chances', Float32Array> {
  const units = applyLayer(network.hidden, shape, HIDDEN_UNITS).map(value => Math.max(0, value));
  const scores = applyLayer(network.output, units, GLYPHS.length);
  const highest = Math.max(...scores);
  const odds = scores.map(score => Math.exp(score - highest));
  const total = odds.reduce((a, b) => a + b);
  return { units, chances: odds.map(value => value / total) };
}
