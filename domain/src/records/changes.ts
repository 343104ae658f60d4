import { getRecordKey, type RecordType, type RecordWrite } from './recordTypes';

/** A write with the revision that orders it against other writes to the same record. */
export interface RecordChange extends RecordWrite {
  revision: string;
}

export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BYTE_COUNT = 1024 * 1024;

const COUNTER_LENGTH = 15;
export const REVISION_PATTERN = /^\d{15}-[0-9a-f]{8}$/;

/**
 * Creates a revision that sorts, as a string, after `previousRevision` whatever the clock says.
 * The first 8 characters of `uuid` break ties between devices.
 */
export function createRevision(
  previousRevision: string | undefined,
  nowMs: number,
  uuid: string,
): string {
  const previousCounter = Number(previousRevision?.slice(0, COUNTER_LENGTH) ?? 0);
  const counter = Math.max(Math.floor(nowMs), previousCounter + 1);
  return `${String(counter).padStart(COUNTER_LENGTH, '0')}-${uuid.slice(0, 8)}`;
}

/** Returns, for each record, the newest of `changes`, if it is newer than the stored revision. */
export function selectNewerChanges(
  changes: readonly RecordChange[],
  storedRevisionsByKey: ReadonlyMap<string, string>,
): RecordChange[] {
  const newestByKey = new Map<string, RecordChange>();
  for (const change of changes) {
    const key = getRecordKey(change);
    const currentRevision = newestByKey.get(key)?.revision ?? storedRevisionsByKey.get(key) ?? '';
    if (change.revision > currentRevision) newestByKey.set(key, change);
  }
  return [...newestByKey.values()];
}

export function groupByRecordType<Item extends { type: RecordType }>(
  items: readonly Item[],
): Map<RecordType, Item[]> {
  const itemsByType = new Map<RecordType, Item[]>();
  for (const item of items) {
    const group = itemsByType.get(item.type);
    if (group) group.push(item);
    else itemsByType.set(item.type, [item]);
  }
  return itemsByType;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
