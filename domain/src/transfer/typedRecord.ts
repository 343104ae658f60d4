import {
  describeIssues,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '../records';

/** A record with its type, as a union that narrows on `type`. */
export type TypedRecord = {
  [Type in RecordType]: { type: Type; data: RecordOf<Type> };
}[RecordType];

export type RecordValidation =
  { isValid: true; record: TypedRecord } | { isValid: false; issues: string };

export function findRecordType(name: string): RecordType | undefined {
  return RECORD_TYPES.find((type) => type.toLowerCase() === name.trim().toLowerCase());
}

export function validateRecord(type: RecordType, data: unknown): RecordValidation {
  const result = RECORD_SCHEMAS[type].safeParse(data);
  if (!result.success) return { isValid: false, issues: describeIssues(result.error) };
  // TypeScript cannot correlate `type` with the output of the schema that it selected.
  return { isValid: true, record: { type, data: result.data } as TypedRecord };
}

export function selectRecordData<Type extends RecordType>(
  records: readonly TypedRecord[],
  type: Type,
): RecordOf<Type>[] {
  return records.filter((record) => record.type === type).map(({ data }) => data as RecordOf<Type>);
}
