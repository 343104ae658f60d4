import { RECORD_TYPES, type RecordType } from '@evenweek/domain';
import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';

import type { PullResponse } from './schemas';
import type { Database } from '../db/connection';
import { definePreparedStatement } from '../db/preparedStatement';
import { RECORD_TABLES, type RecordTable } from '../db/recordTables';
import { recordRevisions } from '../db/tables/sync';

const PAGE_SIZE = 1000;

/** Selects, as a JSON object, the record of `type` that the enclosing query's revision refers to. */
function selectRecord(type: RecordType): SQL {
  const table: RecordTable = RECORD_TABLES[type];
  const { userId: _userIdColumn, ...recordColumns } = getTableColumns(table);
  const fields = Object.entries(recordColumns).map(([name, column]) =>
    sql`${name}, ${column}`.inlineParams(),
  );
  return sql`select json_build_object(${sql.join(fields, sql`, `)}) from ${table}
    where ${table.userId} = ${recordRevisions.userId} and ${table.id} = ${recordRevisions.id}`;
}

// One statement reads from one snapshot, which keeps each revision with its content.
const getPageStatement = definePreparedStatement((database) => {
  const cases = RECORD_TYPES.map((type) =>
    sql`when ${type} then (${selectRecord(type)})`.inlineParams(),
  );
  return database
    .select({
      type: recordRevisions.type,
      id: recordRevisions.id,
      revision: recordRevisions.revision,
      sequence: recordRevisions.sequence,
      data: sql<Record<
        string,
        unknown
      > | null>`case ${recordRevisions.type} ${sql.join(cases, sql` `)} end`,
    })
    .from(recordRevisions)
    .where(
      and(
        eq(recordRevisions.userId, sql.placeholder('userId')),
        gt(recordRevisions.sequence, sql.placeholder('cursor')),
      ),
    )
    .orderBy(recordRevisions.sequence)
    .limit(PAGE_SIZE)
    .prepare('pull_page');
});

/** Returns one page of the changes after `cursor`. */
export async function pullChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<PullResponse> {
  const rows = await getPageStatement(database).execute({ userId, cursor });
  return {
    changes: rows.map(({ type, id, revision, data }) => ({ type, id, revision, data })),
    cursor: rows.at(-1)?.sequence ?? cursor,
    hasMore: rows.length === PAGE_SIZE,
  };
}
