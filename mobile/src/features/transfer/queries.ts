import { RECORD_TYPES, type TypedRecord } from '@evenweek/domain';

import { RECORD_TABLES, type RecordTable } from '@/db/recordTables';
import type { Store } from '@/db/store';

/** Reads every record in one transaction, so that a sync cannot separate a dose from its medication. */
export function readAllRecords(store: Store): Promise<TypedRecord[]> {
  return store.runTransaction(async (transaction) => {
    const recordsByType: TypedRecord[][] = [];
    for (const type of RECORD_TYPES) {
      const table: RecordTable = RECORD_TABLES[type];
      const rows = await transaction.select().from(table);
      // RECORD_TABLES guarantees that each table's rows are records of its type.
      recordsByType.push(rows.map((data) => ({ type, data }) as TypedRecord));
    }
    return recordsByType.flat();
  });
}
