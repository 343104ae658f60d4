import {
  addDaysToDate,
  createSave,
  DAY_MS,
  isRedFlagSymptom,
  isUrgentSymptomLog,
  MINUTE_MS,
  SYMPTOM_LABELS,
  type RedFlagSymptom,
  type Symptom,
  type SymptomLog,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useStore } from '@/db/store';
import { playHaptic } from '@/design';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment, useNowMs, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { readSymptomLogsFrom, useSymptomLogsFrom } from './queries';

export interface QuickSymptomLog {
  symptomsToday: ReadonlySet<Symptom>;
  /** The log whose severity can be set in place; null after Undo. */
  activeLog: SymptomLog | null;
  /** The symptoms of the last 24 hours that need urgent-care guidance. */
  urgentSymptoms: RedFlagSymptom[];
  logSymptom: (symptom: Symptom) => Promise<void>;
  setSeverity: (severity: number) => Promise<void>;
}

/** A second tap on a symptom within this interval selects its log instead of adding another. */
const REPEAT_INTERVAL_MS = MINUTE_MS;

export function useQuickSymptomLog(): QuickSymptomLog {
  const store = useStore();
  const { locale } = useServices();
  const today = useToday();
  const urgentStartMs = useNowMs() - DAY_MS;
  const logs = useSymptomLogsFrom(addDaysToDate(today, -1)) ?? [];
  const [activeId, setActiveId] = useState<string | null>(null);
  const todayLogs = logs.filter((log) => log.localDate === today);
  const activeLog = todayLogs.find((log) => log.id === activeId) ?? null;
  const urgentLogs = logs.filter((log) => log.atMs > urgentStartMs && isUrgentSymptomLog(log));

  async function logSymptom(symptom: Symptom): Promise<void> {
    const moment = getCurrentMoment(locale);
    // Reading the store, not `todayLogs`, keeps this function stable, so a log re-renders one chip.
    const recentLog = (await readSymptomLogsFrom(store.db, moment.today)).find(
      (log) => log.symptom === symptom && Math.abs(moment.nowMs - log.atMs) < REPEAT_INTERVAL_MS,
    );
    const id = recentLog?.id ?? randomUUID();
    if (!recentLog) {
      const log = {
        id,
        atMs: moment.nowMs,
        localDate: moment.today,
        symptom,
        severity: 1,
        note: null,
      };
      await writeWithUndo(
        store,
        [createSave('symptomLog', log)],
        `${SYMPTOM_LABELS[symptom]} logged`,
      );
    }
    setActiveId(id);
  }

  async function setSeverity(severity: number): Promise<void> {
    if (!activeLog) return;
    playHaptic('selected');
    await store.writeRecords([createSave('symptomLog', { ...activeLog, severity })]);
  }

  return {
    symptomsToday: new Set(todayLogs.map((log) => log.symptom)),
    activeLog,
    urgentSymptoms: [...new Set(urgentLogs.map((log) => log.symptom))]
      .filter(isRedFlagSymptom)
      .sort(),
    logSymptom,
    setSeverity,
  };
}
