import { z } from 'zod';

import { EXPORT_FORMAT, EXPORT_VERSION } from './exportRecords';
import { IMPORT_FAILURES, SKIP_REASONS } from './importMessages';
import type { FileContents, ReadResult } from './importTypes';
import { MAX_EXPORT_RECORD_COUNT } from './readCsvExport';
import { findRecordType, validateRecord } from './typedRecord';
import { sumBy } from '../quantities';

const envelopeSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number() });
const bodySchema = z.object({ records: z.record(z.string(), z.array(z.unknown())) });

export function readJsonExport(text: string): ReadResult {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    return { status: 'failed', message: IMPORT_FAILURES.damagedJson };
  }
  const envelope = envelopeSchema.safeParse(document);
  if (!envelope.success) return { status: 'failed', message: IMPORT_FAILURES.unknownFormat };
  if (envelope.data.version > EXPORT_VERSION)
    return { status: 'failed', message: IMPORT_FAILURES.newerVersion };
  const body = bodySchema.safeParse(document);
  if (!body.success) return { status: 'failed', message: IMPORT_FAILURES.damagedJson };
  const sections = Object.entries(body.data.records);
  if (sumBy(sections, ([, entries]) => entries.length) > MAX_EXPORT_RECORD_COUNT)
    return { status: 'failed', message: IMPORT_FAILURES.tooManyRows };

  const contents: FileContents = {
    source: 'evenweek',
    records: [],
    skippedEntries: [],
    ignoredColumns: [],
  };
  let entryNumber = 0;
  for (const [name, entries] of sections) {
    const type = findRecordType(name);
    for (const entry of entries) {
      entryNumber += 1;
      const result = type && validateRecord(type, entry);
      if (result?.isValid) {
        contents.records.push(result.record);
        continue;
      }
      const reason = result
        ? SKIP_REASONS.describeInvalidRecord(result.issues)
        : SKIP_REASONS.describeUnknownType(name);
      contents.skippedEntries.push({ location: `Entry ${entryNumber}`, reason });
    }
  }
  return { status: 'read', contents };
}
