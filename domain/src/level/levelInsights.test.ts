import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication, buildSymptomLog } from '../../test/recordBuilders';
import { summarizeDoses, type DoseHistory } from '../dose';
import type { Medication, SymptomLog } from '../records';
import { DAY_MS } from '../time';
import { findLevelLowPoint, findNauseaWindow, getLevelPhase } from './levelInsights';
import { buildLevelModel } from './levelModel';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');

/** `amountsMg` are weekly doses, newest first. */
function buildHistory(amountsMg: number[], medication: Partial<Medication> = {}): DoseHistory {
  const doses = amountsMg.map((doseMg, index) =>
    buildDoseLog({ takenAtMs: MONDAY_MS - index * 7 * DAY_MS, doseMg }),
  );
  return { medications: [buildMedication(medication)], titrationSteps: [], doses };
}

function getPhaseAt(history: DoseHistory, nowMs = MONDAY_MS) {
  const summary = summarizeDoses(history, nowMs, 'UTC');
  return summary && getLevelPhase(buildLevelModel(history, nowMs, 'UTC'), summary);
}

describe('getLevelPhase', () => {
  it.each([
    { amountsMg: [], expectedPhase: null },
    { amountsMg: [5], expectedPhase: 'building' },
    { amountsMg: [5, 5, 5, 5], expectedPhase: 'steady' },
    { amountsMg: [10, 5, 5, 5, 5], expectedPhase: 'building' },
    { amountsMg: [5, 10, 10, 10], expectedPhase: 'settling' },
  ])('is $expectedPhase after $amountsMg', ({ amountsMg, expectedPhase }) => {
    expect(getPhaseAt(buildHistory(amountsMg))).toBe(expectedPhase);
  });

  it('is fading while paused', () => {
    expect(getPhaseAt(buildHistory([5, 5, 5], { pausedDate: '2027-01-11' }))).toBe('fading');
  });

  it('is fading once a whole interval is missed', () => {
    expect(getPhaseAt(buildHistory([5, 5, 5]), MONDAY_MS + 14 * DAY_MS)).toBe('fading');
  });
});

describe('findLevelLowPoint', () => {
  it('is the level just before the next scheduled dose', () => {
    const model = buildLevelModel(buildHistory(Array(20).fill(5)), MONDAY_MS, 'UTC');

    expect(findLevelLowPoint(model)).toEqual({ date: '2027-01-18', percent: 38 });
  });
});

describe('findNauseaWindow', () => {
  const { doses } = buildHistory([5, 5, 5, 5, 5, 5]);

  /** Logs nausea once a week, on each of `daysSinceShot` in turn. */
  function buildNausea(daysSinceShot: number[]): SymptomLog[] {
    return daysSinceShot.map((day, index) =>
      buildSymptomLog({ atMs: MONDAY_MS + (day - index * 7) * DAY_MS }),
    );
  }

  it('finds the single day that holds most logs', () => {
    const window = findNauseaWindow(doses, buildNausea([1, 1, 1, 1, 4]), 7);

    expect(window).toEqual({ firstDay: 1, lastDay: 1, matchingDayCount: 4, totalDayCount: 5 });
  });

  it('widens to two days when one holds too few', () => {
    const window = findNauseaWindow(doses, buildNausea([1, 2, 1, 2, 5]), 7);

    expect(window).toMatchObject({ firstDay: 1, lastDay: 2 });
  });

  it('is null for logs spread across the week', () => {
    expect(findNauseaWindow(doses, buildNausea([0, 1, 2, 3, 4, 6]), 7)).toBeNull();
  });

  it('counts repeated logs on one date once', () => {
    const symptoms = [...buildNausea([1, 1, 1]), ...buildNausea([1, 1, 1])];

    expect(findNauseaWindow(doses, symptoms, 7)).toBeNull();
  });

  it('is null for a daily medicine', () => {
    expect(findNauseaWindow(doses, buildNausea([0, 0, 0, 0, 0]), 1)).toBeNull();
  });
});
