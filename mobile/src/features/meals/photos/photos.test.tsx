import { createSave } from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeLocalValue } from '@/db/localValues';
import type { Store } from '@/db/store';

import { getLocalPhotoValue, listLocalPhotoIds } from './localPhotos';
import { pruneLocalPhotos } from './photoUploads';
import {
  describeMeal,
  EGG,
  openLogMeal,
  PHOTO_URL,
  pressButton,
  readMeals,
  saveMeal,
} from '../../../../test/mealScreens';
import { createMember, launchApp, TEST_NOW, type TestMember } from '../../../../test/renderApp';

describe('photos', () => {
  it('analyses a photo as soon as it is taken', async () => {
    const app = await openLogMeal({ canAnalyzePhotos: true });
    app.services.setRoute('POST /analyze/photo', { data: { items: [EGG], unmatchedPhrases: [] } });

    await pressButton(app.user, 'Camera');

    expect(await saveMeal(app)).toMatchObject([{ source: 'photo', photoUrl: PHOTO_URL }]);
  });

  it('keeps the photo with a described meal when the server has no vision model', async () => {
    const app = await openLogMeal();
    await pressButton(app.user, 'Camera');
    await screen.findByText('Add a few words');
    await describeMeal(app.user);

    await saveMeal(app);

    await waitFor(async () =>
      expect(await readMeals(app.store)).toMatchObject([{ photoUrl: PHOTO_URL }]),
    );
  });

  it('offers the settings when the camera is denied', async () => {
    const { user, services } = await openLogMeal();
    services.setPhotoPickResult({ status: 'denied' });

    await pressButton(user, 'Camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  async function createMemberWithPhotos(ids: string[]): Promise<TestMember> {
    const member = await createMember({
      records: ids.map((id) => createSave('mealLog', buildMealLog({ id }))),
    });
    for (const id of ids) await writeLocalValue(member.store, getLocalPhotoValue(id), '/9j/');
    return member;
  }

  async function readPhotoUrls(store: Store): Promise<(string | null)[]> {
    return (await readMeals(store)).map(({ photoUrl }) => photoUrl);
  }

  it('uploads a waiting photo at launch', async () => {
    const { store, services } = await createMemberWithPhotos(['waiting']);
    services.setRoute('POST /media', { data: { url: PHOTO_URL } });

    await launchApp(services, '/meal/diary');

    await waitFor(async () => expect(await readPhotoUrls(store)).toEqual([PHOTO_URL]));
  });

  it('uploads the photos after one that the server cannot read', async () => {
    const { store, services } = await createMemberWithPhotos(['first', 'second']);
    const refusal = { status: 415, data: { code: 'invalid_image', message: 'Not an image' } };
    const upload = jest.fn().mockReturnValue(refusal);
    upload.mockReturnValueOnce(refusal).mockReturnValueOnce({ data: { url: PHOTO_URL } });
    services.setRoute('POST /media', upload);

    await launchApp(services, '/meal/diary');

    await waitFor(async () => expect(await readPhotoUrls(store)).toEqual([null, PHOTO_URL]));
  });

  it('says so when a photo cannot be loaded', async () => {
    const mealLog = buildMealLog({ photoUrl: PHOTO_URL });
    await openLogMeal({
      url: `/meal/log?id=${mealLog.id}`,
      records: [createSave('mealLog', mealLog)],
    });
    const photo = await screen.findByLabelText('Photo of your meal');
    await waitFor(() => expect(photo.props.source).toHaveLength(1));

    fireEvent(photo, 'error', { nativeEvent: { error: 'Status 404' } });

    expect(await screen.findByText('Couldn’t load this photo')).toBeOnTheScreen();
  });

  it('prunes the photo of a deleted meal, but not one that waits for upload', async () => {
    const { store } = await createMember({
      records: [createSave('mealLog', buildMealLog({ id: 'waiting', eatenAtMs: 0 }))],
    });
    await writeLocalValue(store, getLocalPhotoValue('waiting'), '/9j/');
    await writeLocalValue(store, getLocalPhotoValue('deleted'), '/9j/');

    await pruneLocalPhotos(store, Date.parse(TEST_NOW));

    expect(await listLocalPhotoIds(store.db)).toEqual(['waiting']);
  });
});
