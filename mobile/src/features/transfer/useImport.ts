import {
  analyzeImport,
  IMPORT_FAILURES,
  MAX_IMPORT_BYTE_COUNT,
  type ImportAnalysis,
  type ImportAnswers,
} from '@evenweek/domain';
import { useState } from 'react';

import { useStore } from '@/db/store';
import { getCurrentMoment } from '@/services/clock';
import type { TextFile } from '@/services/files/types';
import { useServices } from '@/services/services';

import { readAllRecords } from './queries';

interface ImportSource {
  file: TextFile;
  answers: ImportAnswers;
}

export interface ImportFlow {
  /** Null until a file is chosen. */
  analysis: ImportAnalysis | null;
  fileName: string;
  isReading: boolean;
  pickFile: () => Promise<void>;
  answerQuestion: (answer: ImportAnswers) => Promise<void>;
}

/** Takes a file from the picker, through its questions, to a plan. It writes nothing. */
export function useImport(): ImportFlow {
  const { files, locale } = useServices();
  const store = useStore();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [analysis, setAnalysis] = useState<ImportAnalysis | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function analyzeSource({ file, answers }: ImportSource): Promise<void> {
    setSource({ file, answers });
    setIsReading(true);
    await readAllRecords(store)
      .then((existingRecords) =>
        setAnalysis(
          analyzeImport(file.text, { existingRecords, answers, ...getCurrentMoment(locale) }),
        ),
      )
      .finally(() => setIsReading(false));
  }

  async function pickFile(): Promise<void> {
    const result = await files.pickTextFile(MAX_IMPORT_BYTE_COUNT);
    if (result.status === 'cancelled') return;
    if (result.status === 'picked') return analyzeSource({ file: result.file, answers: {} });
    setAnalysis({
      status: 'failed',
      message: result.status === 'tooLarge' ? IMPORT_FAILURES.tooLarge : IMPORT_FAILURES.encoding,
    });
  }

  async function answerQuestion(answer: ImportAnswers): Promise<void> {
    if (source) await analyzeSource({ ...source, answers: { ...source.answers, ...answer } });
  }

  return { analysis, fileName: source?.file.name ?? '', isReading, pickFile, answerQuestion };
}
