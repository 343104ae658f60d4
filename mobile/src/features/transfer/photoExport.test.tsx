import { createSave, type MealLog } from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';
import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { writeLocalValue } from '@/db/localValues';
import { getLocalPhotoValue } from '@/features/meals/photos/localPhotos';

import { createMember, launchApp, type TestMember } from '../../../test/renderApp';

const PHOTO_URL = '/media/3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

function createMemberWithMeal(overrides: Partial<MealLog>): Promise<TestMember> {
  const meal = buildMealLog({ id: 'meal', localDate: '2027-01-11', title: 'Soup', ...overrides });
  return createMember({ isPremium: false, records: [createSave('mealLog', meal)] });
}

async function exportPhotos({ services }: TestMember): Promise<void> {
  const user = await launchApp(services, '/settings/export');
  await user.press(await screen.findByRole('button', { name: 'Export photos' }));
}

function readSharedEntries({ services }: TestMember): [string, string][] {
  return services.files.sharedZipFiles
    .flatMap((archive) => Object.entries(unzipSync(archive)))
    .map(([name, bytes]) => [name, strFromU8(bytes)]);
}

test('a photo on the server is downloaded into the archive', async () => {
  const member = await createMemberWithMeal({ photoUrl: PHOTO_URL });
  member.services.setRoute(`GET ${PHOTO_URL}`, { data: strToU8('server JPEG') });

  await exportPhotos(member);

  expect(readSharedEntries(member)).toEqual([['2027-01-11-0001-Soup.jpg', 'server JPEG']]);
});

test('a photo that is not uploaded yet is exported offline', async () => {
  const member = await createMemberWithMeal({});
  await writeLocalValue(member.store, getLocalPhotoValue('meal'), btoa('local JPEG'));
  member.services.setIsOnline(false);

  await exportPhotos(member);

  expect(readSharedEntries(member)).toEqual([['2027-01-11-0001-Soup.jpg', 'local JPEG']]);
});

test('a meal title cannot put a path in a file name', async () => {
  const member = await createMemberWithMeal({ photoUrl: PHOTO_URL, title: '../Crème/brûlée' });
  member.services.setRoute(`GET ${PHOTO_URL}`, { data: strToU8('') });

  await exportPhotos(member);

  expect(readSharedEntries(member)).toEqual([['2027-01-11-0001-Crème-brûlée.jpg', '']]);
});

test('a photo that the server lacks is reported as not found', async () => {
  const member = await createMemberWithMeal({ photoUrl: PHOTO_URL });
  member.services.setRoute(`GET ${PHOTO_URL}`, { status: 404 });

  await exportPhotos(member);

  expect(await screen.findByText(/We couldn’t find 1 photo/)).toBeOnTheScreen();
});

test('an unreachable server shares no partial archive', async () => {
  const member = await createMemberWithMeal({ photoUrl: PHOTO_URL });

  await exportPhotos(member);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(member.services.files.sharedZipFiles).toEqual([]);
});
