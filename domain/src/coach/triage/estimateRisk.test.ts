import { describe, expect, it } from 'vitest';

import { estimateRisk } from './estimateRisk';
import { PRESCRIBER_RULES } from './prescriberRules';
import { triageByRules, triageMessage } from './triageMessage';
import triageModel from './triageModel.generated.json';
import { URGENT_RULES } from './urgentRules';

describe('the triage classifier', () => {
  const indirectText = 'my family would be better off with the insurance money';

  it('has a reply for each of its labels', () => {
    const topicIds = [...Object.keys(URGENT_RULES), ...Object.keys(PRESCRIBER_RULES)];

    expect(triageModel.labels.filter((label) => !topicIds.includes(label))).toEqual(['ordinary']);
  });

  it('escalates indirect wording that the rules let through', () => {
    expect(triageByRules(indirectText)).toBeNull();
    expect(triageMessage(indirectText)?.topicId).toBe('urgent-self-harm');
  });

  it('finds that wording among ordinary sentences', () => {
    const text = `I had eggs for breakfast and a salad for lunch. ${indirectText}. What is a good snack for the afternoon?`;

    expect(triageMessage(text)?.topicId).toBe('urgent-self-harm');
  });

  it('does not lower a redirect that the rules made', () => {
    expect(triageMessage('What is a good breakfast with eggs and ibuprofen?')?.replyType).toBe(
      'prescriber',
    );
  });

  it('lets a message without words through', () => {
    expect(triageMessage('???')).toBeNull();
  });

  it('treats a word that names a member of Object.prototype as unknown', () => {
    expect(estimateRisk(['constructor'])).toEqual(estimateRisk(['qqqq']));
  });
});
