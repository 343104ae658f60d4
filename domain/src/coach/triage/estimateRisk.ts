import type { PrescriberTopicId } from './prescriberRules';
import triageModel from './triageModel.generated.json';
import type { UrgentTopicId } from './urgentRules';
import { predictLabels, type Prediction } from '../classifier/linearModel';

export interface Risk {
  urgentProbability: number;
  /** Of needing either urgent care or a prescriber. */
  redirectProbability: number;
  urgentTopicId: UrgentTopicId;
  prescriberTopicId: PrescriberTopicId;
}

function sumProbabilities(predictions: readonly Prediction[]): number {
  return predictions.reduce((sum, { probability }) => sum + probability, 0);
}

/** Applies the triage classifier, whose labels are `ordinary` and the ids of safety topics. */
export function estimateRisk(features: readonly string[]): Risk {
  const predictions = predictLabels(triageModel, features);
  const urgent = predictions.filter(({ label }) => label.startsWith('urgent-'));
  const prescriber = predictions.filter(({ label }) => label.startsWith('prescriber-'));
  return {
    urgentProbability: sumProbabilities(urgent),
    redirectProbability: sumProbabilities([...urgent, ...prescriber]),
    urgentTopicId: urgent[0]?.label as UrgentTopicId,
    prescriberTopicId: prescriber[0]?.label as PrescriberTopicId,
  };
}
