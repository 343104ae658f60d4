import { createSave, DAY_MS, type Medication, type RecordWrite } from '@evenweek/domain';
import { buildDoseLog, buildMedication, buildSymptomLog } from '@evenweek/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { readDoseHistory } from './queries';
import { pressButton } from '../../../test/pressButton';
import { renderApp, type MemberOptions } from '../../../test/renderApp';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');
const CHART_WIDTH = 326;

function createCourse(weekCount: number, medication: Partial<Medication> = {}): RecordWrite[] {
  const doses = Array.from({ length: weekCount }, (_, index) =>
    buildDoseLog({ takenAtMs: MONDAY_MS - index * 7 * DAY_MS }),
  );
  return [
    createSave(
      'medication',
      buildMedication({ startDate: doses.at(-1)?.localDate, ...medication }),
    ),
    ...doses.map((dose) => createSave('doseLog', dose)),
  ];
}

async function renderDoseScreen(options: MemberOptions = {}) {
  const app = await renderApp({ url: '/dose', records: createCourse(12), ...options });
  fireEvent(await screen.findByTestId('level-chart'), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  return app;
}

describe('the level chart', () => {
  it('shows the same percentage in every range', async () => {
    const { user } = await renderDoseScreen();

    await user.press(screen.getByRole('radio', { name: 'Week' }));

    expect(screen.getByText('98%')).toBeOnTheScreen();
  });

  it('returns to today after paging back', async () => {
    const { user } = await renderDoseScreen();
    await pressButton(user, 'Earlier');
    await screen.findByText('16 Nov – 21 Dec');

    await pressButton(user, 'Back to today');

    expect(screen.getByText('14 Dec – 18 Jan')).toBeOnTheScreen();
  });

  it('draws symptoms once their overlay is on', async () => {
    const { user } = await renderDoseScreen({
      records: [...createCourse(2), createSave('symptomLog', buildSymptomLog())],
    });

    await user.press(screen.getByRole('checkbox', { name: 'Symptoms' }));

    expect(
      await screen.findByTestId('symptom-dot', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('says that the period has no symptoms when the only one is before it', async () => {
    const symptom = buildSymptomLog({ atMs: MONDAY_MS - 40 * DAY_MS });
    const { user } = await renderDoseScreen({
      records: [...createCourse(12), createSave('symptomLog', symptom)],
    });

    await user.press(screen.getByRole('checkbox', { name: 'Symptoms' }));

    await screen.findByTestId('symptom-dot', { includeHiddenElements: true });
    expect(screen.getByText('No symptoms logged in this period.')).toBeOnTheScreen();
  });

  it('offers no absorption view without a verified time to peak', async () => {
    await renderDoseScreen({ records: createCourse(2, { ingredient: 'other' }) });

    expect(screen.queryByRole('checkbox', { name: 'With absorption' })).toBeNull();
  });

  it('redraws with an edited half-life', async () => {
    const { user } = await renderDoseScreen();
    await pressButton(user, /How this is estimated/);
    await user.clear(screen.getByLabelText('Half-life of Mounjaro'));
    await user.type(screen.getByLabelText('Half-life of Mounjaro'), '3');

    await pressButton(user, 'Save half-life');

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  it('edits the half-life of a previous medicine', async () => {
    const previous = buildMedication({ id: 'previous', name: 'Zepbound', endDate: '2026-06-01' });
    const { user, store } = await renderDoseScreen({
      records: [...createCourse(2), createSave('medication', previous)],
    });
    await pressButton(user, /How this is estimated/);
    await user.press(screen.getByRole('radio', { name: /^Zepbound/ }));
    await user.clear(screen.getByLabelText('Half-life of Zepbound'));
    await user.type(screen.getByLabelText('Half-life of Zepbound'), '100');

    await pressButton(user, 'Save half-life');

    expect((await readDoseHistory(store.db)).medications).toMatchObject([
      { name: 'Mounjaro', halfLifeHours: 120 },
      { name: 'Zepbound', halfLifeHours: 100 },
    ]);
  });

  it('resets the half-life to the default', async () => {
    const { user, store } = await renderDoseScreen({
      records: createCourse(2, { halfLifeHours: 90 }),
    });
    await pressButton(user, /How this is estimated/);

    await pressButton(user, 'Reset to 120 hours');

    expect((await readDoseHistory(store.db)).medications).toMatchObject([{ halfLifeHours: 120 }]);
  });
});

describe('the Dose screen', () => {
  it('adds the reviewed earlier doses in one action', async () => {
    const { user, store } = await renderDoseScreen({
      records: createCourse(1, { startDate: '2026-12-21' }),
    });
    await pressButton(user, 'Review doses');
    await user.press(await screen.findByRole('checkbox', { name: /28 Dec/ }));

    await pressButton(user, 'Add 2 doses');

    const { doses } = await readDoseHistory(store.db);
    expect(doses.map(({ localDate }) => localDate)).toEqual([
      '2027-01-11',
      '2027-01-04',
      '2026-12-21',
    ]);
  });

  it('adds a titration step', async () => {
    const { user } = await renderApp({ url: '/dose/steps' });
    await pressButton(user, 'Add a step');
    await user.type(screen.getByLabelText('Amount'), '2,5');

    await pressButton(user, 'Save step');

    expect(
      await screen.findByRole('button', { name: /^2.5 mg, From 5 Jan 2026/ }),
    ).toBeOnTheScreen();
  });

  it('counts down to a changed shot day', async () => {
    const { user } = await renderDoseScreen();
    await pressButton(user, /^Schedule/);
    await user.press(await screen.findByRole('radio', { name: 'Sunday' }));

    await pressButton(user, 'Save schedule');

    expect(await screen.findByText('Next shot in 6 days')).toBeOnTheScreen();
  });

  it('has nothing due while paused', async () => {
    const { user } = await renderDoseScreen();
    await pressButton(user, /^Pause or stop/);

    await pressButton(user, 'Pause for now');

    expect(await screen.findByText('Shots paused')).toBeOnTheScreen();
  });

  it('has nothing overdue after resuming weeks later', async () => {
    const { user } = await renderDoseScreen({
      records: createCourse(4, { pausedDate: '2027-01-12' }),
      now: '2027-02-10T12:00Z',
    });

    await pressButton(user, 'Resume schedule');

    expect(await screen.findByText('Next shot in 5 days')).toBeOnTheScreen();
  });

  it('ends the old medication and starts a new one on a switch', async () => {
    const { user, store } = await renderApp({ url: '/dose/switch' });
    await user.press(await screen.findByRole('radio', { name: /^Rybelsus/ }));
    await pressButton(user, 'Continue');
    await user.press(await screen.findByRole('radio', { name: '3 mg' }));

    await pressButton(user, 'Save medicine');

    await screen.findByText('Now tracking Rybelsus');
    expect((await readDoseHistory(store.db)).medications).toMatchObject([
      { name: 'Mounjaro', endDate: '2027-01-11', halfLifeHours: 120 },
      { name: 'Rybelsus', endDate: null, halfLifeHours: 168, frequency: 'daily', initialDoseMg: 3 },
    ]);
  });
});
