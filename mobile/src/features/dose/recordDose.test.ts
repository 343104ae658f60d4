import { createDeletion, createSave, DAY_MS, HOUR_MS, type RecordWrite } from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';

import { readDoseHistory } from './queries';
import { recordDose, type DoseRequest } from './recordDose';
import { createMember } from '../../../test/renderApp';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');
const REQUEST: DoseRequest = { id: 'new', takenAtMs: MONDAY_MS, source: 'widget' };

async function createRecorder(records: RecordWrite[] = []) {
  const { store } = await createMember({ records });
  return {
    store,
    submitRequest: (overrides: Partial<DoseRequest> = {}, timeZone = 'UTC') =>
      recordDose(store, { ...REQUEST, ...overrides }, timeZone),
    readDoses: async () => (await readDoseHistory(store.db)).doses,
  };
}

describe('recordDose', () => {
  it('defaults to the last amount and the next site', async () => {
    const lastDose = buildDoseLog({
      takenAtMs: MONDAY_MS - 7 * DAY_MS,
      doseMg: 7.5,
      site: 'thigh_left',
    });
    const { submitRequest } = await createRecorder([createSave('doseLog', lastDose)]);

    const result = await submitRequest();

    expect(result).toMatchObject({
      status: 'saved',
      dose: { doseMg: 7.5, site: 'thigh_right', source: 'widget' },
    });
  });

  it('stores no site for a tablet', async () => {
    const { submitRequest } = await createRecorder([
      createSave('medication', buildMedication({ route: 'tablet' })),
    ]);

    expect(await submitRequest({ site: 'abd_left' })).toMatchObject({ dose: { site: null } });
  });

  it('stores the date in the member’s zone', async () => {
    const { submitRequest } = await createRecorder();

    expect(await submitRequest({}, 'Pacific/Honolulu')).toMatchObject({
      dose: { localDate: '2027-01-10' },
    });
  });

  it('saves a request sent twice at once only once', async () => {
    const { submitRequest } = await createRecorder();

    const results = await Promise.all([submitRequest(), submitRequest()]);

    expect(results.map(({ status }) => status)).toEqual(['saved', 'alreadyRecorded']);
  });

  it('does not restore a deleted log when its request is replayed', async () => {
    const { store, submitRequest, readDoses } = await createRecorder();
    await submitRequest();
    await store.writeRecords([createDeletion('doseLog', REQUEST.id)]);

    await submitRequest();

    expect(await readDoses()).toEqual([]);
  });

  it('reports a second log within 24 hours without saving it', async () => {
    const { submitRequest, readDoses } = await createRecorder();
    await submitRequest();

    const result = await submitRequest({ id: 'second', takenAtMs: MONDAY_MS + HOUR_MS });

    expect(result).toMatchObject({ status: 'duplicate', duplicateOf: { id: REQUEST.id } });
    expect(await readDoses()).toHaveLength(1);
  });

  it('records a dose that could be late or early as late when it cannot ask', async () => {
    const { submitRequest } = await createRecorder();

    const result = await submitRequest({ takenAtMs: MONDAY_MS - 2 * DAY_MS });

    expect(result).toMatchObject({ dose: { scheduledDate: '2027-01-04' } });
  });

  it('keeps the date of a log that is edited in another zone', async () => {
    const { submitRequest } = await createRecorder();
    await submitRequest();

    const result = await submitRequest({ isEdit: true, doseMg: 2.5 }, 'Pacific/Honolulu');

    expect(result).toMatchObject({
      dose: { doseMg: 2.5, localDate: '2027-01-11', scheduledDate: '2027-01-11' },
    });
  });

  it('reports an unknown medication', async () => {
    const { submitRequest } = await createRecorder();

    expect(await submitRequest({ medicationId: 'unknown' })).toEqual({ status: 'noMedication' });
  });
});
