import { describe, expect, it } from 'vitest';

import { planReminders, type ReminderInput, type ReminderKind } from './planReminders';
import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { DoseHistory } from '../dose';
import { DEFAULT_REMINDER_SETTINGS, type Medication, type ReminderSettings } from '../records';

/** A Monday. */
const NOW_MS = Date.parse('2027-01-11T06:00Z');
const WEEKLY = buildMedication({ scheduleStartDate: '2027-01-11' });
const TABLETS: Medication = {
  ...WEEKLY,
  name: 'Rybelsus',
  ingredient: 'semaglutide',
  route: 'tablet',
  frequency: 'daily',
  doseTime: '07:00',
};
const STEP = { id: 'step', medicationId: WEEKLY.id, doseMg: 7.5, startDate: '2027-02-01' };

interface Scenario
  extends Partial<Omit<ReminderInput, 'settings' | 'history'>>, Partial<DoseHistory> {
  settings?: Partial<ReminderSettings>;
}

function plan({
  settings,
  medications = [WEEKLY],
  doses = [],
  titrationSteps = [],
  ...input
}: Scenario) {
  return planReminders({
    settings: { ...DEFAULT_REMINDER_SETTINGS, isDoseReminderOn: true, ...settings },
    history: { medications, doses, titrationSteps },
    snooze: null,
    hasFluidLimit: false,
    lastWeightDate: null,
    nowMs: NOW_MS,
    timeZone: 'UTC',
    ...input,
  });
}

function listInstants(kind: ReminderKind, scenario: Scenario): string[] {
  return plan(scenario)
    .filter((reminder) => reminder.kind === kind)
    .map(({ atMs }) => new Date(atMs).toISOString().slice(0, 16));
}

describe('dose reminders', () => {
  it('fall on the scheduled day and time, several doses ahead', () => {
    expect(listInstants('dose', {}).slice(0, 3)).toEqual([
      '2027-01-11T09:00',
      '2027-01-18T09:00',
      '2027-01-25T09:00',
    ]);
  });

  it('omit a dose that is already logged', () => {
    const doses = [buildDoseLog({ takenAtMs: NOW_MS })];
    expect(listInstants('dose', { doses })[0]).toBe('2027-01-18T09:00');
  });

  it('keep their local time across a daylight saving change', () => {
    const medications = [{ ...WEEKLY, doseTime: '20:00', scheduleStartDate: '2026-03-23' }];
    const scenario = {
      medications,
      nowMs: Date.parse('2026-03-23T06:00Z'),
      timeZone: 'Europe/Stockholm',
    };
    expect(listInstants('dose', scenario).slice(0, 2)).toEqual([
      '2026-03-23T19:00',
      '2026-03-30T18:00',
    ]);
  });

  it('fire once, at 03:30, when 02:30 does not exist', () => {
    const medications = [{ ...TABLETS, doseTime: '02:30', scheduleStartDate: '2024-03-31' }];
    const scenario = {
      medications,
      nowMs: Date.parse('2024-03-30T12:00Z'),
      timeZone: 'Europe/Berlin',
    };
    expect(listInstants('dose', scenario).slice(0, 2)).toEqual([
      '2024-03-31T01:30',
      '2024-04-01T00:30',
    ]);
  });

  it('are not planned for past dates when the medicine started 22 days ago', () => {
    const medications = [{ ...WEEKLY, startDate: '2026-12-20', scheduleStartDate: '2026-12-20' }];
    expect(listInstants('dose', { medications })[0]).toBe('2027-01-11T09:00');
  });

  it('wait for a medicine that starts next Monday', () => {
    const medications = [{ ...TABLETS, startDate: '2027-01-18', scheduleStartDate: '2027-01-18' }];
    expect(listInstants('dose', { medications })[0]).toBe('2027-01-18T07:00');
  });

  it('stop while the medicine is paused', () => {
    expect(plan({ medications: [{ ...WEEKLY, pausedDate: '2027-01-11' }] })).toEqual([]);
  });

  it('are not planned when switched off', () => {
    expect(plan({ settings: { isDoseReminderOn: false } })).toEqual([]);
  });

  it('repeat a snoozed dose when the snooze ends, even after midnight', () => {
    const snooze = { date: '2027-01-11', untilMs: Date.parse('2027-01-12T00:30Z') };
    expect(listInstants('dose', { snooze, nowMs: Date.parse('2027-01-12T00:10Z') })[0]).toBe(
      '2027-01-12T00:30',
    );
  });

  it('drop a snooze once its dose is logged', () => {
    const snooze = { date: '2027-01-11', untilMs: Date.parse('2027-01-11T10:00Z') };
    expect(listInstants('dose', { snooze, doses: [buildDoseLog()] })[0]).toBe('2027-01-18T09:00');
  });

  it('survive more than 64 water reminders that fall before them', () => {
    const waterTimes = Array.from({ length: 12 }, (_, index) => `${10 + index}:00`);
    const reminders = plan({
      settings: { isWaterReminderOn: true, waterTimes },
      doses: [buildDoseLog({ takenAtMs: NOW_MS })],
    });
    expect(reminders).toHaveLength(64);
    expect(reminders.map(({ id }) => id)).toContain('dose-2027-01-18');
  });
});

describe('lock screen text', () => {
  const titrationSteps = [STEP];

  it('says nothing about the medicine by default', () => {
    const reminders = plan({ titrationSteps, settings: { isTitrationReminderOn: true } });
    expect(reminders.map(({ title, body }) => `${title} ${body}`).join()).not.toMatch(
      /mounjaro|mg|shot|dose/i,
    );
  });

  it('names the medicine when the member opts in', () => {
    expect(plan({ settings: { isMedicineNameShown: true } })[0]?.title).toContain('Mounjaro');
  });
});

describe('titration reminders', () => {
  const settings = { isTitrationReminderOn: true };

  it('fall on the day before a step', () => {
    expect(listInstants('titration', { settings, titrationSteps: [STEP] })).toEqual([
      '2027-01-31T09:00',
    ]);
  });

  it('ignore the steps of an earlier medication', () => {
    expect(
      listInstants('titration', {
        settings,
        titrationSteps: [{ ...STEP, medicationId: 'earlier' }],
      }),
    ).toEqual([]);
  });
});

describe('water reminders', () => {
  const settings = { isWaterReminderOn: true, waterTimes: ['07:10', '07:20', '10:00'] };

  it('move to the end of the 30 minutes after a scheduled semaglutide tablet', () => {
    expect(listInstants('water', { settings, medications: [TABLETS] }).slice(0, 2)).toEqual([
      '2027-01-11T07:30',
      '2027-01-11T10:00',
    ]);
  });

  it('follow the time at which the tablet was logged', () => {
    const takenAtMs = Date.parse('2027-01-11T09:50Z');
    const scenario = {
      settings,
      medications: [TABLETS],
      doses: [buildDoseLog({ takenAtMs })],
      nowMs: takenAtMs,
    };
    expect(listInstants('water', scenario)[0]).toBe('2027-01-11T10:20');
  });

  it('are not moved for an orforglipron tablet', () => {
    const medications: Medication[] = [{ ...TABLETS, ingredient: 'orforglipron' }];
    expect(listInstants('water', { settings, medications })[0]).toBe('2027-01-11T07:10');
  });

  it('are off under a clinician’s fluid limit', () => {
    expect(listInstants('water', { settings, hasFluidLimit: true })).toEqual([]);
  });
});

describe('weigh-in reminders', () => {
  const settings = { isWeighInReminderOn: true };

  it('fall weekly on the chosen day', () => {
    expect(listInstants('weighIn', { settings }).slice(0, 2)).toEqual([
      '2027-01-11T07:30',
      '2027-01-18T07:30',
    ]);
  });

  it('omit a day that already has a weight', () => {
    expect(listInstants('weighIn', { settings, lastWeightDate: '2027-01-11' })[0]).toBe(
      '2027-01-18T07:30',
    );
  });
});
