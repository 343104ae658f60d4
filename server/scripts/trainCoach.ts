import { writeFileSync } from 'node:fs';

import { extractFeatures, listTriageFeatureSets, type LinearModel } from '@evenweek/domain';

import { parseQuestion } from '../src/coach/answers/parseQuestion';
import { readExamples, type Example } from '../training/readExamples';
import { trainLinearModel } from '../training/trainLinearModel';

/** The classifier cannot tell one red flag from another reliably, so all but these get the general urgent reply. */
const DISTINCT_URGENT_TOPIC_IDS = ['urgent-self-harm', 'urgent-child-exposure', 'urgent-overdose'];

function getTriageLabel({ topicIds: [topicId = ''] }: Example): string {
  if (topicId.startsWith('prescriber-') || DISTINCT_URGENT_TOPIC_IDS.includes(topicId))
    return topicId;
  return topicId.startsWith('urgent-') ? 'urgent-general' : 'ordinary';
}

function writeModel(relativePath: string, model: LinearModel): void {
  writeFileSync(new URL(relativePath, import.meta.url), `${JSON.stringify(model)}\n`);
}

const examples = readExamples();

const triageExamples = examples.flatMap((example) => {
  const label = getTriageLabel(example);
  const featureSets = listTriageFeatureSets(example.text);
  // Every sentence of an ordinary message is ordinary, but not every sentence of an urgent one is urgent.
  return (label === 'ordinary' ? featureSets : featureSets.slice(0, 1)).map((features) => ({
    features,
    labels: [label],
  }));
});
// This model ships in the phone bundle, so it is pruned harder.
writeModel(
  '../../domain/src/coach/triage/triageModel.generated.json',
  trainLinearModel(triageExamples, { learningRate: 1, minimumWeight: 0.9 }),
);

const topicExamples = examples
  .filter((example) => getTriageLabel(example) === 'ordinary')
  .map(({ text, topicIds }) => ({
    features: extractFeatures(parseQuestion(text)),
    labels: topicIds.filter((topicId) => !topicId.startsWith('instant-')),
  }))
  .filter(({ labels }) => labels.length > 0);
writeModel(
  '../content/coach/topicModel.generated.json',
  trainLinearModel(topicExamples, { learningRate: 2, minimumWeight: 0.5 }),
);
