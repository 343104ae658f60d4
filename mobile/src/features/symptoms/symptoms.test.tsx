import { createSave } from '@evenweek/domain';
import { buildDoseLog, buildMedication, buildSymptomLog } from '@evenweek/domain/test';
import { act, screen } from '@testing-library/react-native';

import type { Store } from '@/db/store';
import { symptomLogs } from '@/db/tables/progress';

import { renderApp } from '../../../test/renderApp';

function readLogs(store: Store) {
  return store.db.select().from(symptomLogs);
}

const LOG = buildSymptomLog({ atMs: Date.parse('2027-01-06T14:00Z') });
const DOSE = buildDoseLog({ takenAtMs: Date.parse('2027-01-05T09:00Z') });
const RECORDS = [createSave('symptomLog', LOG), createSave('doseLog', DOSE)];

describe('logging a symptom', () => {
  it('takes one tap on Today', async () => {
    const { user, store } = await renderApp({ isPremium: false });

    await user.press(await screen.findByRole('button', { name: 'Log nausea' }));

    expect(await readLogs(store)).toMatchObject([
      { symptom: 'nausea', severity: 1, localDate: '2027-01-11' },
    ]);
  });

  it('offers all 14 symptoms', async () => {
    await renderApp({ url: '/symptoms' });

    expect(await screen.findAllByRole('button', { name: /^Log / })).toHaveLength(14);
  });

  it('can be undone', async () => {
    const { user, store } = await renderApp({ url: '/symptoms' });
    await user.press(await screen.findByRole('button', { name: 'Log reflux' }));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await readLogs(store)).toEqual([]);
  });

  it('adds no second log for a repeated tap', async () => {
    const { user, store } = await renderApp({ url: '/symptoms' });
    await user.press(await screen.findByRole('button', { name: 'Log reflux' }));

    await user.press(await screen.findByRole('button', { name: 'Log reflux again' }));

    expect(await readLogs(store)).toHaveLength(1);
  });

  it('shows a changed severity in the history', async () => {
    const { user } = await renderApp({ url: '/symptoms' });
    await user.press(await screen.findByRole('button', { name: 'Log reflux' }));

    await user.press(await screen.findByRole('radio', { name: 'Moderate' }));

    expect(await screen.findByRole('button', { name: /^Reflux, Moderate/ })).toBeOnTheScreen();
  });

  it.each(['stomach pain', 'vomiting'])(
    'shows a free member the urgent-care guidance for severe %s',
    async (name) => {
      const { user } = await renderApp({ isPremium: false });
      await user.press(await screen.findByRole('button', { name: `Log ${name}` }));

      await user.press(await screen.findByRole('radio', { name: 'Severe' }));

      expect(await screen.findByText(/^Get urgent medical care/)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
    },
  );
});

describe('editing a symptom', () => {
  it('adds a note and keeps the time', async () => {
    const { user, store } = await renderApp({ url: `/symptoms?id=${LOG.id}`, records: RECORDS });

    await user.type(await screen.findByLabelText('Note (optional)'), 'After curry');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await readLogs(store)).toEqual([{ ...LOG, note: 'After curry' }]);
  });

  it('deletes the log', async () => {
    const { user, store } = await renderApp({ url: `/symptoms?id=${LOG.id}`, records: RECORDS });

    await user.press(await screen.findByRole('button', { name: 'Delete this log' }));

    expect(await readLogs(store)).toEqual([]);
  });
});

describe('the pattern view', () => {
  it('follows a back-dated dose', async () => {
    const { store } = await renderApp({ url: '/symptoms', records: RECORDS });
    await screen.findByLabelText('Day 1: 1 log');
    const earlierDose = buildDoseLog({ id: DOSE.id, takenAtMs: Date.parse('2027-01-03T09:00Z') });

    await act(() => store.writeRecords([createSave('doseLog', earlierDose)]));

    expect(await screen.findByLabelText('Day 3: 1 log')).toBeOnTheScreen();
  });

  it('is by date for a daily medicine', async () => {
    await renderApp({
      url: '/symptoms',
      records: [...RECORDS, createSave('medication', buildMedication({ frequency: 'daily' }))],
    });

    expect(await screen.findByLabelText('6 Jan: 1 log')).toBeOnTheScreen();
  });

  it('is locked for a free member, who keeps the history', async () => {
    await renderApp({ url: '/symptoms', records: RECORDS, isPremium: false });

    expect(await screen.findByRole('button', { name: /^Nausea, Mild/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Day 1: 1 log')).toBeNull();
  });
});
