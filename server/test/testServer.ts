import { randomUUID } from 'node:crypto';

import { DAY_MS, type RecordWrite } from '@evenweek/domain';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { inject, onTestFinished } from 'vitest';

import { findOrCreateMember, setPremiumExpiry, type Member } from '../src/auth/members';
import { createSession } from '../src/auth/sessions';
import { buildServer } from '../src/buildServer';
import { connectToDatabase } from '../src/db/connection';
import { createDependencies, type ServerDependencies } from '../src/dependencies';
import type { Environment } from '../src/environment';
import type { MailMessage } from '../src/mail/mailer';
import { writeRecords } from '../src/sync/storeChanges';

export interface TestMember extends Member {
  token: string;
  /** Sends a request with this member's bearer token. */
  request: (options: InjectOptions) => Promise<LightMyRequestResponse>;
}

export interface TestServer {
  app: FastifyInstance;
  dependencies: ServerDependencies;
  sentMail: MailMessage[];
  createMember: (options?: { isPremium?: boolean; records?: RecordWrite[] }) => Promise<TestMember>;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Builds the real server on the run's database, and closes it when the current test ends. */
export async function createTestServer(
  overrides: Partial<ServerDependencies> = {},
  environment: Environment = {},
): Promise<TestServer> {
  const connection = connectToDatabase(inject('databaseUrl'));
  const sentMail: MailMessage[] = [];
  const mailer = { sendMail: async (message: MailMessage) => void sentMail.push(message) };
  const dependencies: ServerDependencies = {
    ...createDependencies(environment, connection.database, mailer),
    rateLimits: {
      addressRequestsPerMinute: 100_000,
      memberRequestsPerMinute: 100_000,
      codesPerHour: 100_000,
      codesPerDay: 100_000,
    },
    ...overrides,
  };
  const app = buildServer(dependencies);
  onTestFinished(async () => {
    await app.close();
    await connection.close();
  });
  await app.ready();

  return {
    app,
    dependencies,
    sentMail,
    async createMember({ isPremium = false, records = [] } = {}) {
      const premiumExpiresAtMs = isPremium ? dependencies.getNowMs() + 30 * DAY_MS : null;
      const member = {
        ...(await findOrCreateMember(dependencies, createUniqueEmail())),
        premiumExpiresAtMs,
      };
      await setPremiumExpiry(dependencies, member.id, premiumExpiresAtMs);
      await writeRecords(dependencies, member.id, records);
      const { token } = await createSession(dependencies, member);
      return {
        ...member,
        token,
        request: (options) =>
          app.inject({
            ...options,
            headers: { authorization: `Bearer ${token}`, ...options.headers },
          }),
      };
    },
  };
}
