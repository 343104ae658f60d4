import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import { DAY_MS } from '../time';
import { summarizeDoses, type DoseHistory } from './doseSummary';
import { getNextSite, INJECTION_SITES } from './sites';

const NOW_MS = Date.parse('2027-01-13T09:00Z');

function summarizeHistory(history: Partial<DoseHistory>) {
  const defaults = { medications: [buildMedication()], titrationSteps: [], doses: [] };
  return summarizeDoses({ ...defaults, ...history }, NOW_MS, 'UTC');
}

describe('summarizeDoses', () => {
  it('is null without a medication', () => {
    expect(summarizeHistory({ medications: [] })).toBeNull();
  });

  it('takes the current amount from the latest log', () => {
    const doses = [buildDoseLog({ doseMg: 7.5 }), buildDoseLog({ takenAtMs: NOW_MS - 9 * DAY_MS })];

    expect(summarizeHistory({ doses })?.currentDoseMg).toBe(7.5);
  });

  it('takes the set-up amount of a new medication after a switch', () => {
    const medications = [
      buildMedication({ endDate: '2027-01-12' }),
      buildMedication({ id: 'new', initialDoseMg: 0.25, createdAtMs: 1 }),
    ];

    expect(summarizeHistory({ medications, doses: [buildDoseLog()] })?.currentDoseMg).toBe(0.25);
  });

  it('reports a started step whose amount differs', () => {
    const step = { id: 'step', medicationId: 'medication', doseMg: 7.5, startDate: '2027-01-13' };

    expect(summarizeHistory({ titrationSteps: [step] })?.differingStep).toBe(step);
  });

  it('ignores a step that has not started', () => {
    const step = { id: 'step', medicationId: 'medication', doseMg: 7.5, startDate: '2027-01-14' };

    expect(summarizeHistory({ titrationSteps: [step] })?.differingStep).toBeNull();
  });

  it('rotates from the last dose that has a site', () => {
    const doses = [
      buildDoseLog({ site: null }),
      buildDoseLog({ takenAtMs: NOW_MS - 9 * DAY_MS, site: 'thigh_left' }),
    ];

    expect(summarizeHistory({ doses })?.nextSite).toBe('thigh_right');
  });

  it('has no site for tablets', () => {
    const medications = [buildMedication({ route: 'tablet' })];

    expect(summarizeHistory({ medications })?.nextSite).toBeNull();
  });
});

describe('getNextSite', () => {
  it('visits the six sites in order and returns to the first', () => {
    expect(INJECTION_SITES.map(getNextSite)).toEqual([...INJECTION_SITES.slice(1), 'abd_left']);
  });
});
