import { randomUUID } from 'node:crypto';

import { createRevision, createSave } from '@evenweek/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { buildAccountRecords } from '../../../domain/test/accountRecords';
import { buildWaterLog } from '../../../domain/test/recordBuilders';
import { createTestServer, type TestMember, type TestServer } from '../../test/testServer';
import { createSession } from '../auth/sessions';
import type { Database } from '../db/connection';
import { subscriptions } from '../db/tables/billing';
import { coachQuotas } from '../db/tables/coachUsage';
import { providerIdentities } from '../db/tables/oauth';
import { voiceCalls } from '../db/tables/voice';
import { hashSecret } from '../http/hashSecret';
import { storePhoto } from '../meals/photos/photoStore';

/** These hold only hashes, counts and expiry times, and the server removes a row once it expires. */
const EXPIRING_TABLES = ['rate_limits', 'sign_in_nonces'];

async function listTables(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  return rows.map(({ name }) => name);
}

/** Searches every column of every table for the member's id, address or hashed address. */
async function listTablesWithMember(database: Database, member: TestMember): Promise<string[]> {
  const tables: string[] = [];
  for (const table of await listTables(database)) {
    const { rows } = await database.execute(
      sql`select 1 from ${sql.identifier(table)} as entry
          where entry::text like any (array[${`%${member.id}%`}, ${`%${member.email}%`}, ${`%${hashSecret(member.email)}%`}])`,
    );
    if (rows.length > 0) tables.push(table);
  }
  return tables;
}

function requestCode({ app }: TestServer, email: string) {
  return app.inject({ method: 'POST', url: '/auth/code', payload: { email } });
}

async function createMemberWithAllData(server: TestServer): Promise<TestMember> {
  const { database } = server.dependencies;
  const member = await server.createMember({ isPremium: true, records: buildAccountRecords() });
  const userId = member.id;
  await requestCode(server, member.email);
  await storePhoto(server.dependencies, userId, Buffer.from('jpeg'));
  await database.insert(voiceCalls).values({ userId, callId: randomUUID() });
  await database.insert(coachQuotas).values({ userId, messageCount: 1, resetsAtMs: 0 });
  await database
    .insert(providerIdentities)
    .values({ userId, provider: 'google', subject: randomUUID() });
  await database.insert(subscriptions).values({
    userId,
    store: 'apple',
    purchaseIdHash: randomUUID(),
    productId: 'premium',
    state: 'active',
    expiresAtMs: 0,
    willRenew: true,
    checkedAtMs: 0,
  });
  return member;
}

function requestDeletion(member: TestMember) {
  return member.request({ method: 'DELETE', url: '/account' });
}

describe('DELETE /account', () => {
  it('leaves no row of the member in any table', async () => {
    const server = await createTestServer();
    const member = await createMemberWithAllData(server);

    await requestDeletion(member);

    expect(await listTablesWithMember(server.dependencies.database, member)).toEqual([]);
  });

  it('keeps another member’s rows in every table', async () => {
    const server = await createTestServer();
    const { database } = server.dependencies;
    const otherMember = await createMemberWithAllData(server);

    await requestDeletion(await createMemberWithAllData(server));

    const memberTables = (await listTables(database)).filter(
      (table) => !EXPIRING_TABLES.includes(table),
    );
    expect(await listTablesWithMember(database, otherMember)).toEqual(memberTables);
  });

  it('refuses another device’s push with account_deleted', async () => {
    const { app, dependencies, createMember } = await createTestServer();
    const member = await createMember();
    const { token } = await createSession(dependencies, member);
    const change = {
      ...createSave('waterLog', buildWaterLog()),
      revision: createRevision(undefined, 1, randomUUID()),
    };
    await requestDeletion(member);

    const response = await app.inject({
      method: 'POST',
      url: '/sync',
      headers: { authorization: `Bearer ${token}` },
      payload: { changes: [change] },
    });

    expect([response.statusCode, response.json().code]).toEqual([401, 'account_deleted']);
  });

  it('answers a retry with account_deleted', async () => {
    const member = await (await createTestServer()).createMember();
    await requestDeletion(member);

    const response = await requestDeletion(member);

    expect([response.statusCode, response.json().code]).toEqual([401, 'account_deleted']);
  });

  it('gives the same address an empty account at its next sign-in', async () => {
    const server = await createTestServer({ generateSignInCode: () => '123456' });
    const member = await createMemberWithAllData(server);
    await requestDeletion(member);
    await requestCode(server, member.email);
    const session = await server.app.inject({
      method: 'POST',
      url: '/auth/verify',
      payload: { email: member.email, code: '123456' },
    });

    const response = await server.app.inject({
      url: '/sync?since=0',
      headers: { authorization: `Bearer ${session.json().token}` },
    });

    expect(response.json().changes).toEqual([]);
  });

  it('deletes the account and reports it when Apple’s token cannot be revoked', async () => {
    const { dependencies, createMember } = await createTestServer();
    const member = await createMember();
    await dependencies.database.insert(providerIdentities).values({
      userId: member.id,
      provider: 'apple',
      subject: randomUUID(),
      refreshToken: 'token',
    });

    const response = await requestDeletion(member);

    expect(response.json()).toEqual({ isAppleRevocationFailed: true });
    expect(await listTablesWithMember(dependencies.database, member)).toEqual([]);
  });

  it('requires a session', async () => {
    const { app } = await createTestServer();

    const response = await app.inject({ method: 'DELETE', url: '/account' });

    expect(response.statusCode).toBe(401);
  });
});
