import { groupByRecordType, type RecordChange, type RecordType } from '@evenweek/domain';
import { and, eq, getTableColumns, sql, type SQLWrapper, type WithSubquery } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../db/connection';
import { definePreparedStatement } from '../db/preparedStatement';
import { RECORD_TABLES, type RecordTable } from '../db/recordTables';
import { users } from '../db/tables/accounts';
import { recordRevisions } from '../db/tables/sync';

interface CommitStatement {
  /** Returns one row if the changes were stored, and otherwise none. */
  execute: (values: Record<string, unknown>) => Promise<unknown[]>;
}

/** The condition of every write in the statement: the user's sequence number was advanced. */
const IS_RESERVED = sql`exists (select from reservation)`;

/** Inserts or replaces the rows that the placeholder `name` holds as a JSON array. */
function buildUpsert(
  database: Database,
  name: string,
  table: PgTable,
  primaryKey: PgColumn[],
): WithSubquery {
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(
    ([key, column]): SQLWrapper => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const assignments = columns.map(([key]) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]);
  return database.$with(name).as(
    database
      .insert(table)
      .select(
        sql`select * from json_to_recordset(${sql.placeholder(name)})
          as record(${sql.join(definitions, sql`, `)}) where ${IS_RESERVED}`,
      )
      .onConflictDoUpdate({ target: primaryKey, set: Object.fromEntries(assignments) }),
  );
}

/** Deletes the user's rows whose ids the placeholder `name` holds. */
function buildDeletion(database: Database, name: string, table: RecordTable): WithSubquery {
  return database
    .$with(name)
    .as(
      database
        .delete(table)
        .where(
          and(
            eq(table.userId, sql.placeholder('userId')),
            sql`${table.id} = any(${sql.placeholder(name)})`,
            IS_RESERVED,
          ),
        ),
    );
}

function prepareCommit(database: Database, types: RecordType[], name: string): CommitStatement {
  const reservation = database.$with('reservation').as(
    database
      .update(users)
      .set({ syncSequence: sql`${sql.placeholder('newSequence')}` })
      .where(
        and(
          eq(users.id, sql.placeholder('userId')),
          eq(users.syncSequence, sql.placeholder('lastSequence')),
        ),
      )
      .returning({ id: users.id }),
  );
  const revisionKey = [recordRevisions.userId, recordRevisions.id, recordRevisions.type];
  const recordWrites = types.flatMap((type) => {
    const table: RecordTable = RECORD_TABLES[type];
    return [
      buildUpsert(database, `${type}Rows`, table, [table.userId, table.id]),
      buildDeletion(database, `${type}DeletedIds`, table),
    ];
  });
  return database
    .with(
      reservation,
      buildUpsert(database, 'revisions', recordRevisions, revisionKey),
      ...recordWrites,
    )
    .select()
    .from(reservation)
    .prepare(name);
}

const getStatementsByType = definePreparedStatement(() => new Map<RecordType, CommitStatement>());

function getCommitStatement(database: Database, types: RecordType[]): CommitStatement {
  const [type] = types;
  // Most pushes hold one type. Combinations are too many to cache, so they get no statement name.
  if (!type || types.length > 1) return prepareCommit(database, types, '');
  const statementsByType = getStatementsByType(database);
  const statement = statementsByType.get(type) ?? prepareCommit(database, types, `commit_${type}`);
  statementsByType.set(type, statement);
  return statement;
}

/**
 * Stores `changes`, at most one for each record, in one atomic statement. Returns false, and stores
 * nothing, if the user's sequence number is no longer `lastSequence`. The statement holds the user's
 * row lock until it commits, so sequence order equals commit order and a pull cannot skip a change.
 */
export async function tryCommitChanges(
  database: Database,
  userId: string,
  lastSequence: number,
  changes: readonly RecordChange[],
): Promise<boolean> {
  const revisions = changes.map(({ type, id, revision }, index) => ({
    userId,
    type,
    id,
    revision,
    sequence: lastSequence + index + 1,
  }));
  const values: Record<string, unknown> = {
    userId,
    lastSequence,
    newSequence: lastSequence + changes.length,
    revisions: JSON.stringify(revisions),
  };
  const changesByType = groupByRecordType(changes);
  for (const [type, typeChanges] of changesByType) {
    values[`${type}Rows`] = JSON.stringify(
      typeChanges.flatMap(({ data }) => (data ? [{ ...data, userId }] : [])),
    );
    values[`${type}DeletedIds`] = typeChanges.filter(({ data }) => !data).map(({ id }) => id);
  }
  const rows = await getCommitStatement(database, [...changesByType.keys()]).execute(values);
  return rows.length > 0;
}
