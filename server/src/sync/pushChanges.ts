import {
  describeIssues,
  getRecordKey,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordChange,
} from '@evenweek/domain';

import type { PushedChange, Rejection } from './schemas';
import { readRevisions, storeChanges } from './storeChanges';
import type { Database } from '../db/connection';

function createRejection(
  { type, id, revision }: Omit<PushedChange, 'data'>,
  reason: string,
): Rejection {
  return { type, id, revision, reason };
}

function validateChange(change: PushedChange): RecordChange | Rejection {
  const type = RECORD_TYPES.find((recordType) => recordType === change.type);
  if (!type) return createRejection(change, `type: Unknown record type "${change.type}"`);
  if (change.data === null) return { ...change, type, data: null };
  const result = RECORD_SCHEMAS[type].safeParse(change.data);
  if (!result.success) return createRejection(change, describeIssues(result.error));
  if (result.data.id !== change.id)
    return createRejection(change, 'id: Must equal the id of the change');
  return { ...change, type, data: result.data };
}

function getMedicationId({ data }: RecordChange): string | null {
  return data && 'medicationId' in data ? data.medicationId : null;
}

/** Returns the changes that refer to a medication which this user has never stored. */
async function findOrphans(
  database: Database,
  userId: string,
  changes: readonly RecordChange[],
): Promise<Set<RecordChange>> {
  const medicationIds = new Set(changes.flatMap((change) => getMedicationId(change) ?? []));
  if (medicationIds.size === 0) return new Set();
  const storedRevisions = await readRevisions(database, userId, [...medicationIds]);
  const knownKeys = new Set([...storedRevisions.keys(), ...changes.map(getRecordKey)]);
  return new Set(
    changes.filter((change) => {
      const medicationId = getMedicationId(change);
      return (
        medicationId !== null &&
        !knownKeys.has(getRecordKey({ type: 'medication', id: medicationId }))
      );
    }),
  );
}

/** Stores the valid `pushedChanges` in one transaction, and returns a rejection for each of the others. */
export async function pushChanges(
  database: Database,
  userId: string,
  pushedChanges: readonly PushedChange[],
): Promise<Rejection[]> {
  const results = pushedChanges.map(validateChange);
  const validChanges = results.filter((result) => 'data' in result);
  const orphans = await findOrphans(database, userId, validChanges);
  await storeChanges(
    database,
    userId,
    validChanges.filter((change) => !orphans.has(change)),
  );
  return [
    ...results.filter((result) => 'reason' in result),
    ...[...orphans].map((change) =>
      createRejection(change, 'medicationId: No such medication in this account'),
    ),
  ];
}
