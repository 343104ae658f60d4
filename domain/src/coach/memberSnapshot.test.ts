import { describe, expect, it } from 'vitest';

import { createInstantReply } from './instant/createInstantReply';
import { createMemberSnapshot, type CoachRecords, type MemberSnapshot } from './memberSnapshot';
import { createProteinNudge } from './proteinNudge';
import { listQuickPrompts } from './quickPrompts';
import { findInstantIntents } from './triage/triageMessage';
import {
  buildDoseLog,
  buildMealLog,
  buildMedication,
  buildProfile,
  buildSymptomLog,
  buildWaterLog,
} from '../../test/recordBuilders';
import { DEFAULT_TARGET_OVERRIDES } from '../records';

/** On Thursday 14 January, for a member whose protein target is 90 g. */
function createSnapshot(
  overrides: Partial<CoachRecords> = {},
  now = '2027-01-14T12:00Z',
  timeZone = 'UTC',
): MemberSnapshot {
  const records = {
    profile: buildProfile(),
    targetOverrides: DEFAULT_TARGET_OVERRIDES,
    medications: [buildMedication()],
    titrationSteps: [],
    doses: [buildDoseLog()],
    meals: [buildMealLog({ localDate: '2027-01-14', proteinG: 32, fibreG: 6 })],
    waterLogs: [buildWaterLog({ localDate: '2027-01-14', ml: 750 })],
    symptoms: [],
    latestWeight: { localDate: '2027-01-13', value: 88.8 },
  };
  return createMemberSnapshot({ ...records, ...overrides }, Date.parse(now), timeZone);
}

function getInstantAnswer(text: string, snapshot = createSnapshot()): string {
  return createInstantReply(findInstantIntents(text), snapshot).text;
}

describe('instant answers', () => {
  it.each([
    ['when is my next shot?', 'Monday 18 January at 09:00, in 4 days'],
    ['how many days till my jab', 'Monday 18 January'],
    ['when did i last inject', 'on Monday: 5 mg, in your left abdomen'],
    ['which side this time', 'right abdomen'],
    ['protien so far?', 'leaves 58 g'],
    ['hows my fiber looking', '6 g of fibre'],
    ['water left', '750 ml of water'],
    ['what did i weigh last', '88.8 kg, logged yesterday'],
  ])('answer "%s"', (text, expectedText) => {
    expect(getInstantAnswer(text)).toContain(expectedText);
  });

  it('answer two look-ups in one message', () => {
    expect(findInstantIntents('how much protein and water have I had today?')).toEqual([
      'instant-protein',
      'instant-water',
    ]);
  });

  it.each([
    'how can I get more protein today?',
    'how much water should I drink?',
    'what should I eat before my next shot?',
  ])('leave "%s" to the server', (text) => {
    expect(findInstantIntents(text)).toEqual([]);
  });

  it('give no advice about an overdue dose', () => {
    const text = getInstantAnswer('when is my next shot?', createSnapshot({}, '2027-01-20T12:00Z'));

    expect(text).toMatch(/due since Monday.*pharmacist or prescriber/);
  });

  it('say that a tablet has no site', () => {
    expect(
      getInstantAnswer(
        'next site?',
        createSnapshot({ medications: [buildMedication({ route: 'tablet' })] }),
      ),
    ).toContain('no injection site');
  });

  it("count a meal on the member's date, not the UTC date", () => {
    const meals = [buildMealLog({ localDate: '2026-07-10', proteinG: 40 })];

    const snapshot = createSnapshot({ meals }, '2026-07-11T03:30Z', 'America/Los_Angeles');

    expect(getInstantAnswer('protein today', snapshot)).toContain('40 g of protein');
  });
});

describe('the protein nudge', () => {
  const createMeals = (proteinG: number) => [buildMealLog({ localDate: '2027-01-12', proteinG })];

  it('is due under 80% of the target', () => {
    expect(createProteinNudge(createSnapshot({ meals: createMeals(71) }))?.text).toMatch(
      /71 g.*90 g.*muscle/,
    );
  });

  it('treats a day with no meals as unknown, so one day at 80% is enough', () => {
    expect(createProteinNudge(createSnapshot({ meals: createMeals(72) }))).toBeNull();
  });

  it("ignores today's unfinished total", () => {
    expect(createProteinNudge(createSnapshot())).toBeNull();
  });

  it('is off when a clinician limits protein', () => {
    const snapshot = createSnapshot({
      meals: createMeals(20),
      profile: buildProfile({ hasProteinLimit: true }),
    });

    expect(createProteinNudge(snapshot)).toBeNull();
  });
});

describe('quick prompts', () => {
  it('start with a symptom that was just logged', () => {
    const snapshot = createSnapshot({
      symptoms: [buildSymptomLog({ localDate: '2027-01-14', symptom: 'reflux' })],
    });

    expect(listQuickPrompts(snapshot, '12:00')[0]).toBe('What helps with reflux?');
  });

  it('follow the time of day', () => {
    expect(listQuickPrompts(createSnapshot(), '18:00')[0]).toBe('What can I order tonight?');
  });
});
