import {
  computeSoftmax,
  getFeatureValue,
  MODEL_WEIGHT_SCALE,
  type LinearModel,
} from '@evenweek/domain';

export interface TrainingExample {
  features: readonly string[];
  /** The correct labels. Any of them counts, so the probability is pushed towards the set. */
  labels: readonly string[];
}

export interface TrainingOptions {
  learningRate: number;
  /** A weight of smaller magnitude is not stored. */
  minimumWeight: number;
}

interface Parameters {
  weights: number[];
  squaredGradientSums: number[];
}

const EPOCH_COUNT = 12;
/** Keeps AdaGrad from taking a full step on a negligible gradient, which leaves most weights near zero. */
const INITIAL_SQUARED_GRADIENT_SUM = 0.01;
const BIAS_FEATURE_VALUE = 0.1;
/** A prime stride visits every example once an epoch, and interleaves the labels without randomness. */
const EXAMPLE_STRIDE = 1_000_003;

function createParameters(labelCount: number): Parameters {
  return {
    weights: new Array<number>(labelCount).fill(0),
    squaredGradientSums: new Array<number>(labelCount).fill(INITIAL_SQUARED_GRADIENT_SUM),
  };
}

/** Returns the gradient of -log(probability of the correct labels) with respect to each score. */
function computeGradients(scores: readonly number[], isCorrect: readonly boolean[]): number[] {
  const targets = computeSoftmax(
    scores.map((score, index) => (isCorrect[index] ? score : -Infinity)),
  );
  return computeSoftmax(scores).map((probability, index) => probability - (targets[index] ?? 0));
}

function applyGradients(
  { weights, squaredGradientSums }: Parameters,
  gradients: readonly number[],
  featureValue: number,
  learningRate: number,
): void {
  gradients.forEach((scoreGradient, index) => {
    const gradient = scoreGradient * featureValue;
    const sum = (squaredGradientSums[index] ?? 0) + gradient ** 2;
    squaredGradientSums[index] = sum;
    weights[index] = (weights[index] ?? 0) - (learningRate * gradient) / Math.sqrt(sum);
  });
}

function encodeWeights(weights: readonly number[], minimumWeight: number): number[] {
  return weights.flatMap((weight, labelIndex) =>
    Math.abs(weight) < minimumWeight ? [] : [labelIndex, Math.round(weight * MODEL_WEIGHT_SCALE)],
  );
}

/** Fits a model with AdaGrad. The same `examples` always give the same model. */
export function trainLinearModel(
  examples: readonly TrainingExample[],
  { learningRate, minimumWeight }: TrainingOptions,
): LinearModel {
  const labels = [...new Set(examples.flatMap((example) => example.labels))].sort();
  const bias = createParameters(labels.length);
  const parametersByFeature = new Map(
    [...new Set(examples.flatMap((example) => example.features))]
      .sort()
      .map((feature) => [feature, createParameters(labels.length)]),
  );

  for (let step = 0; step < EPOCH_COUNT * examples.length; step += 1) {
    const example = examples[(step * EXAMPLE_STRIDE) % examples.length];
    if (!example) continue;
    const featureValue = getFeatureValue(example.features);
    const rows = example.features.flatMap((feature) => parametersByFeature.get(feature) ?? []);
    const scores = bias.weights.map(
      (biasWeight, index) =>
        BIAS_FEATURE_VALUE * biasWeight +
        featureValue * rows.reduce((sum, row) => sum + (row.weights[index] ?? 0), 0),
    );
    const gradients = computeGradients(
      scores,
      labels.map((label) => example.labels.includes(label)),
    );
    applyGradients(bias, gradients, BIAS_FEATURE_VALUE, learningRate);
    for (const row of rows) applyGradients(row, gradients, featureValue, learningRate);
  }

  return {
    labels,
    biases: bias.weights.map((weight) => Number((BIAS_FEATURE_VALUE * weight).toFixed(2))),
    weightsByFeature: Object.fromEntries(
      [...parametersByFeature]
        .map(([feature, { weights }]) => [feature, encodeWeights(weights, minimumWeight)] as const)
        .filter(([, weights]) => weights.length > 0),
    ),
  };
}
