import { MINUTE_MS } from '@evenweek/domain';
import { sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import { rateLimits } from '../db/tables/accounts';
import type { CoreDependencies } from '../dependencies';
import { ApiError } from './errors';
import { hashSecret } from './hashSecret';

export interface RateLimits {
  /** Sign-in requests from one IP address, per route and minute. */
  addressRequestsPerMinute: number;
  /** Requests from one member to a costly route, per route and minute. */
  memberRequestsPerMinute: number;
  /** Sign-in codes sent to one email address, per hour. */
  codesPerHour: number;
  /** The same per day. It bounds the guesses that a sustained attack gets at one account. */
  codesPerDay: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  addressRequestsPerMinute: 20,
  memberRequestsPerMinute: 60,
  codesPerHour: 6,
  codesPerDay: 12,
};

interface RateLimitWindow {
  key: string;
  maximumCount: number;
  windowMs: number;
}

/** Counts one request in PostgreSQL, so that the limit holds across replicas, and throws 429 beyond it. */
export async function enforceRateLimit(
  { database, getNowMs }: CoreDependencies,
  reply: FastifyReply,
  { key, maximumCount, windowMs }: RateLimitWindow,
): Promise<void> {
  const nowMs = getNowMs();
  const isExpired = sql`${rateLimits.expiresAtMs} <= ${nowMs}`;
  const [counter] = await database
    .insert(rateLimits)
    .values({ keyHash: hashSecret(key), requestCount: 1, expiresAtMs: nowMs + windowMs })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAtMs: sql`case when ${isExpired} then excluded.expires_at_ms else ${rateLimits.expiresAtMs} end`,
      },
    })
    .returning();
  if (!counter || counter.requestCount <= maximumCount) return;
  const retryAfterSeconds = Math.ceil((counter.expiresAtMs - nowMs) / 1000);
  reply.header('retry-after', retryAfterSeconds);
  throw new ApiError(
    429,
    'rate_limited',
    `Limit of ${maximumCount} requests exceeded; retry in ${retryAfterSeconds} s`,
  );
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one client controls that whole range. */
function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** An `onRequest` hook for routes that need no session. */
export async function limitByAddress(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { dependencies } = request.server;
  await enforceRateLimit(dependencies, reply, {
    key: `${request.routeOptions.url} ${getClientNetwork(request.ip)}`,
    maximumCount: dependencies.rateLimits.addressRequestsPerMinute,
    windowMs: MINUTE_MS,
  });
}

/** An `onRequest` hook for costly routes behind `requireMember`. */
export async function limitByMember(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { dependencies } = request.server;
  await enforceRateLimit(dependencies, reply, {
    key: `${request.routeOptions.url} ${request.member.id}`,
    maximumCount: dependencies.rateLimits.memberRequestsPerMinute,
    windowMs: MINUTE_MS,
  });
}
