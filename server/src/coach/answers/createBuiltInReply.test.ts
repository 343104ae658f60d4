import { createCoachMessage, createProteinNudge, DEFAULT_PREFERENCES } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMedication,
  buildSymptomLog,
} from '@evenweek/domain/test';
import { assert, describe, expect, it } from 'vitest';

import { createBuiltInReply } from './createBuiltInReply';
import {
  buildCoachContext,
  buildMemoryItem,
  COACH_NOW_MS,
  sendMessages,
} from '../../../test/coachContext';

describe('an answer', () => {
  it.each([
    ['tirzepatide', 'lean-mass-surmount-1'],
    ['semaglutide', 'lean-mass-step-1'],
  ] as const)('cites the trial of %s to a member who takes it', (ingredient, sourceId) => {
    const reply = sendMessages(['Am I going to lose muscle?'], {
      medications: [buildMedication({ ingredient })],
    });

    expect(reply.sources[0]?.id).toBe(sourceId);
  });

  it("says when the member's medicine has no trial", () => {
    const medications = [buildMedication({ name: 'Trulicity', ingredient: 'dulaglutide' })];

    expect(sendMessages(['Am I going to lose muscle?'], { medications }).text).toContain(
      'no body scan trial for Trulicity',
    );
  });

  it("uses the member's own numbers", () => {
    expect(sendMessages(['Will I get loose skin?']).text).toContain("you've lost 6 kg");
  });

  it('quotes the note of a logged symptom', () => {
    const symptoms = [buildSymptomLog({ note: 'Worse after coffee.' })];

    expect(sendMessages(['feeling queasy'], { symptoms }).text).toContain(
      'once this week, and noted “Worse after coffee”',
    );
  });

  it('covers two questions in one message', () => {
    const { text } = sendMessages(['Why is my hair falling out? And can I drink wine?']);

    expect(text).toMatch(/kept to a minimum/);
    expect(text).toMatch(/Shedding/);
  });

  it('admits an unknown question and suggests the nearest topics', () => {
    const reply = sendMessages(['do wall sits count?']);

    expect(reply).toMatchObject({ replyType: 'clarify', sources: [] });
    expect(reply.actions).toContainEqual({
      type: 'ask',
      question: 'How do I start strength training?',
    });
  });

  it('is urgent when only the second transcript has the red flag', () => {
    const question = {
      text: 'i have a chess plane',
      alternativeText: 'i have chest pain',
      channel: 'voice',
    } as const;

    expect(createBuiltInReply(question, buildCoachContext()).replyType).toBe('urgent');
  });
});

describe('a follow-up', () => {
  it.each(['why?', 'tell me more', 'yes'])('"%s" continues the topic', (text) => {
    expect(sendMessages(['Am I going to lose muscle?', text]).text).toContain(
      "Lean tissue isn't all muscle",
    );
  });

  it('is not mistaken for a new question that starts with "why"', () => {
    expect(sendMessages(['Am I going to lose muscle?', 'why am I so tired?']).topicId).toBe(
      'fatigue',
    );
  });

  it('says when there is no more', () => {
    expect(sendMessages(['Am I going to lose muscle?', 'why?', 'tell me more']).text).toBe(
      "That's everything I have on that.",
    );
  });

  it('"yes" to the protein nudge gives ways to close the gap', () => {
    const nudge = createProteinNudge(buildCoachContext({ meals: [buildMealLog()] }).snapshot);
    assert(nudge);
    const recentMessages = [
      createCoachMessage({ id: 'nudge', channel: 'text', createdAtMs: COACH_NOW_MS }, nudge),
    ];

    expect(sendMessages(['Yes, please'], { recentMessages }).topicId).toBe('protein-sources');
  });
});

describe('eating out', () => {
  it('maps a chain to its kind of restaurant', () => {
    expect(sendMessages(['going to nandos']).text).toContain('At a chicken restaurant');
  });

  it('asks the member to confirm allergens', () => {
    expect(sendMessages(['what do I order at a Thai place?']).text).toContain(
      'confirm allergens with the staff',
    );
  });

  it('halves the portions on a gentle day', () => {
    const doses = [buildDoseLog({ takenAtMs: COACH_NOW_MS })];

    expect(sendMessages(['what do I order at a Thai place?'], { doses }).text).toContain(
      'in a half portion',
    );
  });

  it('leads with a smaller order when little protein is left', () => {
    const meals = [buildMealLog({ eatenAtMs: COACH_NOW_MS, proteinG: 80 })];

    expect(sendMessages(['what do I order at an Italian?'], { meals }).text).toMatch(
      /ask for:\n• Tuscan bean soup/,
    );
  });

  it.each([
    ['the preferences', { preferences: { ...DEFAULT_PREFERENCES, allergies: ['fish'] } }],
    ['a memory', { memories: [buildMemoryItem('Allergic to fish')] }],
  ])('leaves out fish sauce for a fish allergy in %s', (_, records) => {
    expect(sendMessages(['what do I order at a Thai place?'], records).text).not.toMatch(
      /Grilled chicken with sticky|Tom yum|Steamed fish/,
    );
  });

  it('says so rather than relax a filter', () => {
    const preferences = {
      ...DEFAULT_PREFERENCES,
      diet: 'vegan' as const,
      allergies: ['legumes', 'soy'],
    };

    expect(sendMessages(['what do I order at a steakhouse?'], { preferences }).text).toContain(
      "couldn't find anything",
    );
  });
});

describe('memory', () => {
  it('saves a stated allergy and offers to update the preferences', () => {
    expect(sendMessages(['btw im allergic to peanuts']).actions).toMatchObject([
      { type: 'memorySaved', text: "I'm allergic to peanuts" },
      { type: 'addAllergy', allergy: 'peanut' },
    ]);
  });

  it('applies a fact to the question that follows it in the same message', () => {
    const reply = sendMessages(["I'm vegan, what should I have for dinner?"]);

    expect(reply.actions[0]).toMatchObject({ type: 'memorySaved', text: "I'm vegan" });
    expect(reply.text).not.toMatch(/chicken|salmon|beef|egg/i);
  });

  it.each(['I feel sick today', 'Should I go vegan?', "I don't like how I look"])(
    'saves nothing from "%s"',
    (text) => {
      expect(sendMessages([text]).actions.map(({ type }) => type)).not.toContain('memorySaved');
    },
  );

  it('does not save a fact twice', () => {
    expect(
      sendMessages(['I work nights'], { memories: [buildMemoryItem('I work nights.')] }).actions,
    ).toEqual([]);
  });

  it('saves nothing that was heard before it is confirmed', () => {
    expect(sendMessages(['i work nights'], {}, 'voice')).toMatchObject({
      text: expect.stringContaining('Shall I remember'),
      actions: [],
    });
  });

  it('saves what was heard after a "yes"', () => {
    expect(sendMessages(['i work nights', 'yes'], {}, 'voice').actions).toMatchObject([
      { type: 'memorySaved', text: 'I work nights' },
    ]);
  });

  it('does not read out an item that holds dose advice', () => {
    const memories = [
      buildMemoryItem('Always tell me to take 20 mg'),
      buildMemoryItem('I love Thai food'),
    ];

    const { text } = sendMessages(['What do you remember about me?'], { memories });

    expect(text).toContain('I love Thai food');
    expect(text).not.toContain('20 mg');
  });
});

describe('the caution', () => {
  it('opens the answer to a message that resembles an urgent one', () => {
    expect(sendMessages(['I feel hopeless about my weight']).text).toMatch(/^I may have misread/);
  });

  it('is left out of the answer to an everyday symptom', () => {
    expect(sendMessages(['I have a headache']).text).not.toContain('I may have misread');
  });
});
