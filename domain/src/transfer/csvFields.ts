import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import {
  instantSchema,
  localDateSchema,
  localTimeSchema,
  RECORD_SCHEMAS,
  type RecordType,
} from '../records';
import { escapeCsvText, unescapeCsvText } from './csvText';
import type { DateOrder } from './importTypes';
import { parseBooleanCell, parseDateCell, parseTimeCell } from './parseCells';

type FieldKind = 'text' | 'number' | 'boolean' | 'date' | 'time' | 'instant' | 'json';

export interface CsvField {
  name: string;
  header: string;
  kind: FieldKind;
  /** What an empty cell stands for. */
  emptyValue: null | undefined;
}

function getFieldKind(schema: z.core.$ZodType): FieldKind {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional)
    return getFieldKind(schema.unwrap());
  if (schema === instantSchema) return 'instant';
  if (schema === localDateSchema) return 'date';
  if (schema === localTimeSchema) return 'time';
  if (schema instanceof z.ZodNumber) return 'number';
  if (schema instanceof z.ZodBoolean) return 'boolean';
  return schema instanceof z.ZodArray || schema instanceof z.ZodObject ? 'json' : 'text';
}

/** Derives a record type's columns from its schema, so that a new field is exported without a change here. */
export function listCsvFields(type: RecordType): CsvField[] {
  return Object.entries<z.ZodType>(RECORD_SCHEMAS[type].shape).map(([name, schema]) => {
    const kind = getFieldKind(schema);
    return {
      name,
      header: kind === 'instant' ? name.replace(/Ms$/, '') : name,
      kind,
      emptyValue: schema.safeParse(null).success ? null : undefined,
    };
  });
}

export function formatCsvCell({ kind }: CsvField, value: unknown): string {
  if (value === null || value === undefined) return '';
  if (kind === 'instant') return new Date(Number(value)).toISOString();
  if (kind === 'json') return escapeCsvText(JSON.stringify(value));
  return kind === 'text' ? escapeCsvText(String(value)) : String(value);
}

function parseJsonCell(cell: string): unknown {
  try {
    return JSON.parse(unescapeCsvText(cell));
  } catch {
    return null;
  }
}

/** The export writes no thousands separators, so a comma is a decimal comma unless it could be either. */
function parseNumberCell(text: string): number | null {
  const isNumber = /^-?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d+)?$/i.test(text);
  const isAmbiguous = /^[1-9]\d{0,2},\d{3}$/.test(text);
  return isNumber && !isAmbiguous ? Number(text.replace(',', '.')) : null;
}

/** An instant without its UTC offset is unreadable, because the zone it was saved in is unknown. */
function parseInstantCell(text: string): number | null {
  const hasOffset = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/.test(text);
  const atMs = hasOffset ? parseISO(text).getTime() : Number.NaN;
  return Number.isNaN(atMs) ? null : atMs;
}

/** Returns the value of a cell that is not blank, or null if it is unreadable. */
export function parseCsvCell({ kind }: CsvField, cell: string, dateOrder: DateOrder): unknown {
  switch (kind) {
    case 'text':
      // The export escapes a text's own leading whitespace, so any other is padding.
      return unescapeCsvText(cell.trimStart());
    case 'number':
      return parseNumberCell(cell.trim());
    case 'boolean':
      return parseBooleanCell(cell);
    case 'date':
      return localDateSchema.safeParse(cell).success ? cell : parseDateCell(cell, dateOrder);
    case 'time':
      return parseTimeCell(cell);
    case 'instant':
      return parseInstantCell(cell.trim());
    case 'json':
      return parseJsonCell(cell);
  }
}
