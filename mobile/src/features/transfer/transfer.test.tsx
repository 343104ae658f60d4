import { createJsonExport, IMPORT_FAILURES, type TypedRecord } from '@evenweek/domain';
import { buildProfile } from '@evenweek/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { readDoseHistory } from '@/features/dose/queries';
import { readProfile } from '@/features/profile/queries';
import type { PickResult } from '@/services/files/types';

import { readAllRecords } from './queries';
import { buildAccountRecords } from '../../../../domain/test/accountRecords';
import { SHOTSY_CSV } from '../../../../domain/test/importHelpers';
import { renderApp } from '../../../test/renderApp';

async function chooseFile(pickResult: PickResult) {
  const member = await renderApp({ url: '/settings/import', isPremium: false });
  member.services.files.pickResult = pickResult;
  await member.user.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return member;
}

function chooseText(text: string) {
  return chooseFile({ status: 'picked', file: { name: 'history.csv', text } });
}

test.each(['CSV', 'JSON'])(
  'a %s export restores every record and setting in another account',
  async (format) => {
    const source = await renderApp({
      url: '/settings/export',
      isPremium: false,
      records: buildAccountRecords(),
    });
    await source.user.press(await screen.findByRole('button', { name: `Export ${format}` }));
    const exportedRecords = await readAllRecords(source.store);
    screen.unmount();

    const { user, store } = await chooseText(source.services.files.sharedFiles[0]?.text ?? '');
    await user.press(await screen.findByRole('button', { name: /^Add \d+ entries/ }));
    await screen.findByText(/^Added/);

    expect(await readAllRecords(store)).toEqual(exportedRecords);
  },
);

test('the preview lists what is added, skipped and left out, and saves nothing', async () => {
  const { store } = await chooseText(`${SHOTSY_CSV}soon,Tirzepatide 5 mg`);

  expect(await screen.findByText('Doses')).toBeOnTheScreen();
  expect(screen.getByText('“soon” isn’t a date we can read.')).toBeOnTheScreen();
  expect(screen.getByText(/Pain Level, Food Noise/)).toBeOnTheScreen();
  expect((await readDoseHistory(store.db)).doses).toEqual([]);
});

test('the answer to an ambiguous date order is applied', async () => {
  const { user, store } = await chooseText('Date,Shot\n05/06/2025,Tirzepatide 5 mg');

  await user.press(await screen.findByRole('button', { name: /^The month/ }));
  await user.press(await screen.findByRole('button', { name: 'Add 1 entry' }));
  await screen.findByText('Added 1 entry');

  expect((await readDoseHistory(store.db)).doses).toMatchObject([{ localDate: '2025-05-06' }]);
});

test('Undo removes what was imported', async () => {
  const { user, store } = await chooseText(SHOTSY_CSV);
  await user.press(await screen.findByRole('button', { name: /^Add \d+ entries/ }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect((await readDoseHistory(store.db)).doses).toEqual([]);
});

test('a failure part-way through saves nothing', async () => {
  const { user, store } = await chooseText(SHOTSY_CSV);
  const recordsBefore = await readAllRecords(store);
  await store.db.run(
    sql`create trigger fail before insert on meal_logs begin select raise(abort, 'disk full'); end`,
  );
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await user.press(await screen.findByRole('button', { name: /^Add \d+ entries/ }));
  await screen.findByText(/didn’t work/);

  expect(await readAllRecords(store)).toEqual(recordsBefore);
});

test('the file’s settings are left out when the member declines them', async () => {
  const records: TypedRecord[] = [
    { type: 'profile', data: buildProfile({ weightUnit: 'lb' }) },
    { type: 'cycleLog', data: { id: 'period', periodStart: '2027-01-02', periodEnd: null } },
  ];
  const { user, store } = await chooseText(createJsonExport(records, 'ada@example.com', 0));

  fireEvent(await screen.findByLabelText('Restore settings'), 'valueChange', false);
  await user.press(screen.getByRole('button', { name: 'Add 1 entry' }));
  await screen.findByText('Added 1 entry');

  expect((await readProfile(store.db))?.weightUnit).toBe('kg');
});

test('a file over the limit is refused with the limit', async () => {
  await chooseFile({ status: 'tooLarge' });

  expect(await screen.findByText(IMPORT_FAILURES.tooLarge)).toBeOnTheScreen();
});
