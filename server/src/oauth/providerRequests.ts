import { createPrivateKey } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';

import { parseEnvironment, type Environment } from '../environment';
import { ApiError } from '../http/errors';

// Shared by sign-in and billing, which both talk to Apple and Google.

const PROVIDER_TIMEOUT_MS = 10_000;

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export const googleKeysUrlSchema = z.url().default('https://www.googleapis.com/oauth2/v3/certs');

export const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

/** A PEM private key. Line breaks may be written as `\n`, as in Google's service account file. */
export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Must be a private key in PEM format');
    return z.NEVER;
  }
});

/** Returns null when `enablingVariable` is unset; otherwise every variable of `schema` must be valid. */
export function parseOptionalSettings<Schema extends z.ZodObject>(
  schema: Schema,
  enablingVariable: keyof Schema['shape'] & string,
  environment: Environment,
): z.output<Schema> | null {
  return environment[enablingVariable] ? parseEnvironment(schema, environment) : null;
}

export function createProviderUnavailableError(detail: string): ApiError {
  return new ApiError(503, 'provider_unavailable', detail);
}

/** Calls `url` with a timeout, and throws 503 when there is no response. */
export async function fetchFromProvider(url: string, init: RequestInit): Promise<Response> {
  try {
    return await fetch(url, { ...init, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });
  } catch {
    throw createProviderUnavailableError(`${new URL(url).host} did not respond`);
  }
}

export function assertProviderSuccess(response: Response): void {
  if (!response.ok)
    throw createProviderUnavailableError(
      `${new URL(response.url).host} returned status ${response.status}`,
    );
}

/** Returns the JSON body of a successful `response`, and throws 503 for any other status or shape. */
export async function readProviderJson<Schema extends z.ZodType>(
  response: Response,
  schema: Schema,
): Promise<z.output<Schema>> {
  assertProviderSuccess(response);
  try {
    return schema.parse(await response.json());
  } catch {
    throw createProviderUnavailableError(
      `${new URL(response.url).host} returned an unexpected body`,
    );
  }
}

export function createInvalidTokenError(detail: string): ApiError {
  return new ApiError(401, 'invalid_identity_token', detail);
}

interface IdTokenRules {
  keysUrl: string;
  issuer: string | string[];
  audience: string | string[];
}

/** Returns a function that checks an ID token's signature, issuer, audience and expiry. */
export function createIdTokenVerifier({
  keysUrl,
  issuer,
  audience,
}: IdTokenRules): (idToken: string, nowMs: number) => Promise<JWTPayload> {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });

  async function getKey(
    ...parameters: Parameters<typeof getRemoteKey>
  ): ReturnType<typeof getRemoteKey> {
    try {
      return await getRemoteKey(...parameters);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      throw createProviderUnavailableError(
        `${new URL(keysUrl).host} did not return its signing keys`,
      );
    }
  }

  return async (idToken, nowMs) => {
    try {
      const { payload } = await jwtVerify(idToken, getKey, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['exp', 'sub'],
        currentDate: new Date(nowMs),
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
    }
  };
}
