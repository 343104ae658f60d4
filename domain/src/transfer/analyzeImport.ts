import { IMPORT_FAILURES } from './importMessages';
import {
  MAX_IMPORT_BYTE_COUNT,
  type ImportAnalysis,
  type ImportContext,
  type ReadResult,
} from './importTypes';
import { planImport } from './planImport';
import { isExportHeader, readCsvExport } from './readCsvExport';
import { readJsonExport } from './readJsonExport';
import { findTableLayout } from './readTable';
import { isShotsyHeader } from './shotsy/columns';
import { readShotsyCsv } from './shotsy/readShotsyCsv';

function readFile(fileText: string, context: ImportContext): ReadResult {
  if (fileText.length > MAX_IMPORT_BYTE_COUNT)
    return { status: 'failed', message: IMPORT_FAILURES.tooLarge };
  const text = fileText.replace(/^\ufeff/, '');
  if (text.trim() === '') return { status: 'failed', message: IMPORT_FAILURES.empty };
  if (text.includes('\0')) return { status: 'failed', message: IMPORT_FAILURES.encoding };
  if (/^\s*\{/.test(text)) return readJsonExport(text);

  const exportLayout = findTableLayout(text, isExportHeader);
  if (exportLayout) return readCsvExport(text, exportLayout, context.answers);

  // The replacement character shows that the file was saved in another encoding.
  if (text.includes('\ufffd')) return { status: 'failed', message: IMPORT_FAILURES.encoding };
  const shotsyText = text.replace(/\r\n?/g, '\n');
  const shotsyLayout = findTableLayout(shotsyText, isShotsyHeader);
  if (shotsyLayout) return readShotsyCsv(shotsyText, shotsyLayout, context);
  return { status: 'failed', message: IMPORT_FAILURES.unknownFormat };
}

/**
 * Works out what importing `fileText` would do, and changes nothing. After a `question` result, call
 * it again with the answer added to `context.answers`.
 */
export function analyzeImport(fileText: string, context: ImportContext): ImportAnalysis {
  const result = readFile(fileText, context);
  if (result.status !== 'read') return result;
  return { status: 'ready', plan: planImport(result.contents, context) };
}
