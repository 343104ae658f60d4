import {
  convertMeasurementToText,
  createSave,
  formatMeasurement,
  MEASUREMENT_LABELS,
  parseMeasurement,
  type LocalDate,
  type Measurement,
  type MeasurementType,
  type QuantityText,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useStore } from '@/db/store';
import { playHaptic } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

/** Unsaved input. A field is null until the member changes it. */
export interface MeasurementDraft {
  typedText: QuantityText | null;
  chosenDate: LocalDate | null;
}

export interface MeasurementFormOptions {
  type: MeasurementType;
  /** Prefills the value: the entry being edited, or else the latest one. */
  source: Measurement | undefined;
  isEditing: boolean;
  initialDraft?: MeasurementDraft;
  onDraftChange?: (draft: MeasurementDraft) => void;
}

export interface MeasurementForm {
  type: MeasurementType;
  /** The latest entry, when the form adds a new one. */
  previous: Measurement | undefined;
  text: QuantityText;
  /** The metric value of `text`; null while it is not valid. */
  value: number | null;
  date: LocalDate;
  errors: { value?: string; date?: string };
  isChanged: boolean;
  setText: (text: QuantityText) => void;
  setDate: (date: LocalDate) => void;
  /** Returns whether the input was valid and stored. */
  saveMeasurement: () => Promise<boolean>;
}

const EMPTY_TEXT: QuantityText = { major: '', minor: '' };
const EMPTY_DRAFT: MeasurementDraft = { typedText: null, chosenDate: null };

export function useMeasurementForm({
  type,
  source,
  isEditing,
  initialDraft = EMPTY_DRAFT,
  onDraftChange,
}: MeasurementFormOptions): MeasurementForm {
  const store = useStore();
  const profile = useProfile();
  const { locale } = useServices();
  const today = useToday();
  const editedEntry = isEditing ? source : undefined;
  // One id for the life of the form, so that a repeated save cannot add a second entry.
  const [id] = useState(() => editedEntry?.id ?? randomUUID());
  const [{ typedText, chosenDate }, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<MeasurementForm['errors']>({});

  const text =
    typedText ?? (source ? convertMeasurementToText(type, source.value, profile) : EMPTY_TEXT);
  const result = parseMeasurement(type, text, profile);

  function changeDraft(draft: MeasurementDraft): void {
    setDraft(draft);
    onDraftChange?.(draft);
  }

  async function saveMeasurement(): Promise<boolean> {
    const moment = getCurrentMoment(locale);
    const isInFuture = chosenDate !== null && chosenDate > moment.today;
    setErrors({
      value: result.isValid ? undefined : result.message,
      date: isInFuture ? 'Choose today or an earlier date.' : undefined,
    });
    if (!result.isValid || isInFuture) {
      playHaptic('refused');
      return false;
    }
    // Untouched text is rounded for display, so the stored value is kept instead.
    const value = typedText === null && source ? source.value : result.value;
    const entry = {
      id,
      type,
      value,
      localDate: chosenDate ?? editedEntry?.localDate ?? moment.today,
      createdAtMs: editedEntry?.createdAtMs ?? moment.nowMs,
    };
    await writeWithUndo(
      store,
      [createSave('measurement', entry)],
      `${MEASUREMENT_LABELS[type]} saved: ${formatMeasurement(type, value, profile)}`,
    );
    return true;
  }

  return {
    type,
    previous: isEditing ? undefined : source,
    text,
    value: result.isValid ? result.value : null,
    date: chosenDate ?? editedEntry?.localDate ?? today,
    errors,
    isChanged: typedText !== null || chosenDate !== null,
    setText(nextText) {
      changeDraft({ typedText: nextText, chosenDate });
      setErrors({ date: errors.date });
    },
    setDate: (date) => changeDraft({ typedText, chosenDate: date }),
    saveMeasurement,
  };
}
