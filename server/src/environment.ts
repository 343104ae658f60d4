import { describeIssues } from '@evenweek/domain';
import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Validates `environment` against `schema`, and throws an error that names each invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) throw new Error(`Invalid configuration. ${describeIssues(result.error)}`);
  return result.data;
}
