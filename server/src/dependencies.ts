import { generateSignInCode } from './auth/signInCodes';
import { createBillingDependencies, type BillingDependencies } from './billing/dependencies';
import { createCatalogueDependencies, type CatalogueDependencies } from './catalogue/dependencies';
import { createCoachDependencies, type CoachDependencies } from './coach/dependencies';
import type { Database } from './db/connection';
import type { Environment } from './environment';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimit';
import type { Mailer } from './mail/mailer';
import { createMealDependencies, type MealDependencies } from './meals/dependencies';
import { createOAuthDependencies, type OAuthDependencies } from './oauth/dependencies';
import { createVoiceDependencies, type VoiceDependencies } from './voice/dependencies';

export interface CoreDependencies {
  database: Database;
  getNowMs: () => number;
}

export interface ServerDependencies
  extends
    CoreDependencies,
    BillingDependencies,
    CatalogueDependencies,
    CoachDependencies,
    MealDependencies,
    OAuthDependencies,
    VoiceDependencies {
  mailer: Mailer;
  generateSignInCode: (email: string) => string;
  rateLimits: RateLimits;
}

/** Creates the production dependencies. A feature whose variables are unset in `environment` is off. */
export function createDependencies(
  environment: Environment,
  database: Database,
  mailer: Mailer,
): ServerDependencies {
  return {
    database,
    mailer,
    getNowMs: Date.now,
    generateSignInCode,
    rateLimits: DEFAULT_RATE_LIMITS,
    ...createBillingDependencies(environment),
    ...createCatalogueDependencies(environment),
    ...createCoachDependencies(environment),
    ...createMealDependencies(environment),
    ...createOAuthDependencies(environment),
    ...createVoiceDependencies(environment),
  };
}
