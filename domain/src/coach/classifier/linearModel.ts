/** A multinomial logistic regression over binary features. */
export interface LinearModel {
  labels: readonly string[];
  biases: readonly number[];
  /** For each feature, alternating label indexes and weights. Small weights are left out. */
  weightsByFeature: Readonly<Record<string, readonly number[]>>;
}

/** Stored weights are integers: the real weight times this factor. */
export const MODEL_WEIGHT_SCALE = 5;

/** Scales a feature vector to unit length, so that a long message is not more confident than a short one. */
export function getFeatureValue(features: readonly string[]): number {
  return 1 / Math.sqrt(features.length);
}

export function computeSoftmax(scores: readonly number[]): number[] {
  const maximumScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maximumScore));
  const sum = exponentials.reduce((total, value) => total + value, 0);
  return exponentials.map((value) => value / sum);
}

export interface Prediction {
  label: string;
  probability: number;
}

/** Returns every label of the model with its probability, most probable first. */
export function predictLabels(
  { labels, biases, weightsByFeature }: LinearModel,
  features: readonly string[],
): Prediction[] {
  const scores = [...biases];
  const factor = getFeatureValue(features) / MODEL_WEIGHT_SCALE;
  for (const feature of features) {
    const weights = weightsByFeature[feature];
    // The feature "constructor" finds a member of Object.prototype.
    if (!Array.isArray(weights)) continue;
    for (let index = 0; index < weights.length; index += 2) {
      const labelIndex = Number(weights[index]);
      scores[labelIndex] = (scores[labelIndex] ?? 0) + factor * Number(weights[index + 1]);
    }
  }
  const probabilities = computeSoftmax(scores);
  return labels
    .map((label, index) => ({ label, probability: probabilities[index] ?? 0 }))
    .sort((first, second) => second.probability - first.probability);
}
