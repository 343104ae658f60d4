import { createSave, type Measurement } from '@evenweek/domain';
import { buildDoseLog, buildMeasurement, buildProfile } from '@evenweek/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Store } from '@/db/store';
import { measurements } from '@/db/tables/progress';

import { readProgressSummary } from './queries';
import { createMember, renderApp } from '../../../test/renderApp';

function saveMeasurement(localDate: string, value: number, overrides: Partial<Measurement> = {}) {
  return createSave('measurement', buildMeasurement({ localDate, value, ...overrides }));
}

function saveDose(date: string, doseMg: number) {
  return createSave('doseLog', buildDoseLog({ takenAtMs: Date.parse(`${date}T09:00Z`), doseMg }));
}

function readMeasurements(store: Store) {
  return store.db.select().from(measurements).orderBy(measurements.localDate);
}

const HISTORY = [
  saveDose('2026-12-14', 2.5),
  saveDose('2026-12-21', 2.5),
  saveDose('2026-12-28', 5),
  saveDose('2027-01-04', 5),
  saveMeasurement('2026-12-14', 95),
  saveMeasurement('2026-12-20', 94.6),
  saveMeasurement('2026-12-27', 94),
  saveMeasurement('2027-01-03', 93),
  saveMeasurement('2027-01-10', 91.5),
  saveMeasurement('2026-12-14', 104, { type: 'waist_cm' }),
  saveMeasurement('2027-01-10', 101, { type: 'waist_cm' }),
];

describe('Progress', () => {
  it('shows the total change and the distance to the goal', async () => {
    await renderApp({ url: '/progress', records: HISTORY });

    expect(await screen.findByText('−3.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('16.5 kg')).toBeOnTheScreen();
  });

  it('attributes the change to each dose step', async () => {
    const { store } = await createMember({ records: HISTORY });

    const { doseSteps } = await readProgressSummary(store.db, buildProfile(), '2027-01-11');

    expect(doseSteps).toMatchObject([
      { doseMg: 2.5, weightChange: { changeKg: -1 } },
      { doseMg: 5, weightChange: { changeKg: -2.5 } },
    ]);
  });

  it('is locked for a free member', async () => {
    await renderApp({ url: '/progress', isPremium: false });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });
});

describe('logging a measurement', () => {
  it('takes a free member three taps from Today', async () => {
    const { user, store } = await renderApp({
      isPremium: false,
      records: [saveMeasurement('2027-01-04', 91)],
    });

    await user.press(await screen.findByRole('button', { name: 'Log something' }));
    await user.press(await screen.findByRole('button', { name: /^(Weight|Measurement)/ }));
    await user.press(await screen.findByRole('button', { name: 'Save weight' }));

    expect(await readMeasurements(store)).toMatchObject([
      {},
      { localDate: '2027-01-11', value: 91 },
    ]);
  });

  it.each(['72.5', '72,5'])('stores %s, typed key by key, as 72.5', async (text) => {
    const { user, store } = await renderApp({ url: '/measurement/log' });

    await user.type(await screen.findByLabelText('Weight'), text);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await readMeasurements(store)).toMatchObject([{ value: 72.5 }]);
  });

  it('refuses 924 kg beside the field', async () => {
    const { user, store } = await renderApp({ url: '/measurement/log' });

    await user.type(await screen.findByLabelText('Weight'), '924');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number between 30 and 400 kg.');
    expect(await readMeasurements(store)).toEqual([]);
  });

  it('stores one entry for two taps on Save', async () => {
    const { user, store } = await renderApp({ url: '/measurement/log?type=steps' });
    await user.type(await screen.findByLabelText('Steps'), '7420');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readMeasurements(store)).toMatchObject([{ type: 'steps', value: 7420 }]);
  });

  it('uses the date of saving when the form was left open overnight', async () => {
    const { user, store } = await renderApp({ url: '/measurement/log' });
    await user.type(await screen.findByLabelText('Weight'), '90');
    jest.setSystemTime(Date.parse('2027-01-12T07:00Z'));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await readMeasurements(store)).toMatchObject([{ localDate: '2027-01-12' }]);
  });
});

describe('unsaved input in the measurement sheet', () => {
  async function typeWeightInSheet() {
    const member = await renderApp({ url: '/progress' });
    await member.user.press(await screen.findByRole('button', { name: 'Add weight' }));
    await member.user.type(await screen.findByDisplayValue(''), '88.5');
    return member;
  }

  it('is restored when the member declines to discard it', async () => {
    const { user } = await typeWeightInSheet();
    await user.press(screen.getByRole('button', { name: 'Close' }));

    await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

    expect(await screen.findByDisplayValue('88.5')).toBeOnTheScreen();
  });

  it('is gone at the next opening after Discard', async () => {
    const { user } = await typeWeightInSheet();
    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(await screen.findByRole('button', { name: 'Discard' }));

    await user.press(await screen.findByRole('button', { name: 'Add weight' }));

    await screen.findByRole('button', { name: 'Save weight' });
    expect(screen.queryByDisplayValue('88.5')).toBeNull();
  });

  it('is shown again after another type is saved', async () => {
    const { user } = await typeWeightInSheet();
    await user.press(screen.getByRole('radio', { name: 'Waist' }));
    await user.type(screen.getByDisplayValue(''), '98');

    await user.press(screen.getByRole('button', { name: 'Save waist' }));

    expect(await screen.findByDisplayValue('88.5')).toBeOnTheScreen();
  });
});

describe('the measurement history', () => {
  const records = [saveMeasurement('2027-01-04', 91)];

  it('shows an edited value on return', async () => {
    const { user } = await renderApp({ url: '/measurement/history', records });
    await user.press(await screen.findByRole('button', { name: '91 kg, 4 Jan' }));

    await user.clear(await screen.findByLabelText('Weight'));
    await user.type(screen.getByLabelText('Weight'), '89.5');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('button', { name: '89.5 kg, 4 Jan' })).toBeOnTheScreen();
  });

  it('no longer shows a deleted entry', async () => {
    const { user } = await renderApp({ url: '/measurement/history', records });
    await user.press(await screen.findByRole('button', { name: '91 kg, 4 Jan' }));

    await user.press(await screen.findByRole('button', { name: 'Delete this entry' }));

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });
});
