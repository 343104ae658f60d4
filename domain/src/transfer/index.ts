export { analyzeImport } from './analyzeImport';
export { createCsvExport, createJsonExport } from './exportRecords';
export { IMPORT_FAILURES } from './importMessages';
export {
  MAX_IMPORT_BYTE_COUNT,
  type ImportAnalysis,
  type ImportAnswers,
  type ImportContext,
  type ImportPlan,
  type ImportQuestion,
  type SkippedEntry,
} from './importTypes';
export type { TypedRecord } from './typedRecord';
