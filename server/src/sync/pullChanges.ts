import { getRecordKey, groupByRecordType, type RecordType } from '@evenweek/domain';
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';

import type { PullResponse } from './schemas';
import type { Database } from '../db/connection';
import { RECORD_TABLES, type RecordTable } from '../db/recordTables';
import { recordRevisions } from '../db/tables/sync';

const PAGE_SIZE = 1000;

type Row = Record<string, unknown>;

async function readRows(
  database: Database,
  userId: string,
  keys: readonly { type: RecordType; id: string }[],
): Promise<Map<string, Row>> {
  const rowsByKey = new Map<string, Row>();
  for (const [type, typeKeys] of groupByRecordType(keys)) {
    const table: RecordTable = RECORD_TABLES[type];
    const { userId: _userIdColumn, ...recordColumns } = getTableColumns(table);
    const rows = await database
      .select(recordColumns)
      .from(table)
      .where(
        and(
          eq(table.userId, userId),
          inArray(
            table.id,
            typeKeys.map((key) => key.id),
          ),
        ),
      );
    for (const row of rows) rowsByKey.set(getRecordKey({ type, id: String(row.id) }), row);
  }
  return rowsByKey;
}

/** Returns one page of the changes after `cursor`. One snapshot keeps each revision with its content. */
export function pullChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<PullResponse> {
  return database.transaction(
    async (transaction) => {
      const revisions = await transaction
        .select()
        .from(recordRevisions)
        .where(and(eq(recordRevisions.userId, userId), gt(recordRevisions.sequence, cursor)))
        .orderBy(recordRevisions.sequence)
        .limit(PAGE_SIZE);
      const rowsByKey = await readRows(transaction, userId, revisions);
      return {
        changes: revisions.map(({ type, id, revision }) => ({
          type,
          id,
          revision,
          data: rowsByKey.get(getRecordKey({ type, id })) ?? null,
        })),
        cursor: revisions.at(-1)?.sequence ?? cursor,
        hasMore: revisions.length === PAGE_SIZE,
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
