import { predictLabels } from '@evenweek/domain';
import { describe, expect, it } from 'vitest';

import { trainLinearModel } from './trainLinearModel';

describe('trainLinearModel', () => {
  const options = { learningRate: 1, minimumWeight: 0.5 };
  const examples = [
    { features: ['red', 'apple'], labels: ['fruit'] },
    { features: ['green', 'apple'], labels: ['fruit'] },
    { features: ['red', 'car'], labels: ['vehicle'] },
    { features: ['green', 'car'], labels: ['vehicle'] },
  ];

  it('learns the feature that separates the labels', () => {
    const model = trainLinearModel(examples, options);

    expect(predictLabels(model, ['blue', 'car'])[0]?.label).toBe('vehicle');
  });

  it('gives the same model for the same examples', () => {
    expect(trainLinearModel(examples, options)).toEqual(trainLinearModel(examples, options));
  });
});
