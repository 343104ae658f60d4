import { createSave, DAY_MS } from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';
import { eq } from 'drizzle-orm';
import type { LightMyRequestResponse } from 'fastify';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';

import { deleteUnusedPhotos, UNUSED_PHOTO_RETENTION_MS } from './photoStore';
import { MAX_PHOTO_BYTE_COUNT } from './sanitizePhoto';
import { startLoopbackModelServer, streamText } from '../../../test/loopbackModelServer';
import { createTestServer, type TestMember } from '../../../test/testServer';
import { photos } from '../../db/tables/photos';
import { writeRecords } from '../../sync/storeChanges';

function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

function uploadFile(member: TestMember, bytes: Buffer): Promise<LightMyRequestResponse> {
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return member.request({ method: 'POST', url: '/media', payload: form });
}

async function uploadImage(member: TestMember, image = createImage()): Promise<string> {
  return (await uploadFile(member, await image.jpeg().toBuffer())).json().url;
}

async function createMember(): Promise<TestMember> {
  return (await createTestServer()).createMember();
}

describe('POST /media', () => {
  it('removes the location from a photo', async () => {
    const member = await createMember();
    const taggedImage = createImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });

    const response = await member.request({ url: await uploadImage(member, taggedImage) });

    expect((await sharp(response.rawPayload).metadata()).exif).toBeUndefined();
  });

  it('stores a photo upright and at most 1,280 pixels long', async () => {
    const member = await createMember();
    const rotatedImage = createImage(2560, 1280).withMetadata({ orientation: 6 });

    const response = await member.request({ url: await uploadImage(member, rotatedImage) });

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 640, height: 1280 });
  });

  it.each([
    ['text', Buffer.from('not a picture')],
    ['an empty file', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ])('refuses %s with 415', async (_description, bytes) => {
    const response = await uploadFile(await createMember(), bytes);

    expect([response.statusCode, response.json().code]).toEqual([415, 'invalid_image']);
  });

  it('refuses a file over 10 MB with 413', async () => {
    const response = await uploadFile(await createMember(), Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1));

    expect(response.statusCode).toBe(413);
  });

  it('refuses an image over 50 megapixels with 413', async () => {
    const bytes = await createImage(8000, 6400)
      .jpeg({ quality: 1, optimiseCoding: false })
      .toBuffer();

    expect((await uploadFile(await createMember(), bytes)).statusCode).toBe(413);
  });

  it('refuses a body that is not multipart with 400', async () => {
    const member = await createMember();

    expect((await member.request({ method: 'POST', url: '/media', payload: {} })).statusCode).toBe(
      400,
    );
  });
});

describe('GET /media/:id', () => {
  it('hides a photo from another member', async () => {
    const server = await createTestServer();
    const url = await uploadImage(await server.createMember());

    expect((await (await server.createMember()).request({ url })).statusCode).toBe(404);
  });

  it('requires a session', async () => {
    const server = await createTestServer();
    const url = await uploadImage(await server.createMember());

    expect((await server.app.inject({ url })).statusCode).toBe(401);
  });
});

describe('POST /analyze/photo', () => {
  const salmon = { name: 'grilled salmon', grams: 100, kcalPer100g: 500, proteinPer100g: 80 };

  async function analyzeWithModel(
    completion: string,
    { isPremium = true } = {},
  ): Promise<LightMyRequestResponse> {
    const modelServer = await startLoopbackModelServer(streamText(completion));
    const environment = { MODEL_SERVER_URL: modelServer.url, MODEL_SERVER_VISION_MODEL: 'vision' };
    const member = await (await createTestServer({}, environment)).createMember({ isPremium });
    return member.request({
      method: 'POST',
      url: '/analyze/photo',
      payload: { url: await uploadImage(member) },
    });
  }

  it('takes the nutrients of a known food from the table, not the model', async () => {
    const response = await analyzeWithModel(JSON.stringify({ foods: [salmon] }));

    expect(response.json().items).toMatchObject([
      { name: 'Grilled salmon', grams: 100, proteinG: expect.closeTo(25, -1) },
    ]);
  });

  it('uses the model’s estimate, with unknown fibre, for a food that the tables lack', async () => {
    const food = { name: 'Zorblax', grams: 200, kcalPer100g: 150, proteinPer100g: 10 };

    const response = await analyzeWithModel(JSON.stringify({ foods: [food] }));

    expect(response.json().items).toMatchObject([
      { name: 'Zorblax', proteinG: 20, fibreG: null, kcal: 300 },
    ]);
  });

  it('returns no items when the model sees no food', async () => {
    expect((await analyzeWithModel('{"foods": []}')).json().items).toEqual([]);
  });

  it.each([
    ['prose', 'It looks like salmon.'],
    ['an impossible weight', JSON.stringify({ foods: [{ ...salmon, grams: 90_000 }] })],
    ['too many foods', JSON.stringify({ foods: Array(16).fill(salmon) })],
  ])('responds 502 when the model returns %s', async (_description, completion) => {
    expect((await analyzeWithModel(completion)).statusCode).toBe(502);
  });

  it('requires Premium', async () => {
    expect((await analyzeWithModel('{"foods": []}', { isPremium: false })).statusCode).toBe(402);
  });

  it('responds 501 without a vision model', async () => {
    const member = await (await createTestServer()).createMember({ isPremium: true });
    const payload = { url: await uploadImage(member) };

    expect(
      (await member.request({ method: 'POST', url: '/analyze/photo', payload })).statusCode,
    ).toBe(501);
  });

  it('is not a capability of a server with only a text model', async () => {
    const modelServer = await startLoopbackModelServer(streamText(''));
    const { app } = await createTestServer({}, { MODEL_SERVER_URL: modelServer.url });

    expect((await app.inject({ url: '/capabilities' })).json().canAnalyzePhotos).toBe(false);
  });
});

describe('deleteUnusedPhotos', () => {
  /** Returns the number of the member's photos that survive a cleanup `ageMs` after the upload. */
  async function countPhotosAfterCleanup(ageMs: number, isInMeal: boolean): Promise<number> {
    // The clock starts in the past, so that the cleanup cannot reach the photos of other tests.
    let nowMs = Date.parse('2020-01-01');
    const { createMember, dependencies } = await createTestServer({ getNowMs: () => nowMs });
    const member = await createMember();
    const photoUrl = await uploadImage(member);
    if (isInMeal)
      await writeRecords(dependencies, member.id, [
        createSave('mealLog', buildMealLog({ photoUrl })),
      ]);
    nowMs += ageMs;
    await deleteUnusedPhotos(dependencies);
    return dependencies.database.$count(photos, eq(photos.userId, member.id));
  }

  it('deletes an old photo that no meal refers to', async () => {
    expect(await countPhotosAfterCleanup(UNUSED_PHOTO_RETENTION_MS + DAY_MS, false)).toBe(0);
  });

  it('keeps an old photo of a meal', async () => {
    expect(await countPhotosAfterCleanup(UNUSED_PHOTO_RETENTION_MS + DAY_MS, true)).toBe(1);
  });

  it('keeps the recent photo of a draft', async () => {
    expect(await countPhotosAfterCleanup(2 * DAY_MS, false)).toBe(1);
  });
});
