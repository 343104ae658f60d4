import {
  createSave,
  DEFAULT_PREFERENCES,
  DEFAULT_REMINDER_SETTINGS,
  DEFAULT_TARGET_OVERRIDES,
  type RecordOf,
  type RecordType,
  type RecordWrite,
} from '../src';
import {
  buildDoseLog,
  buildMealLog,
  buildMeasurement,
  buildMedication,
  buildProfile,
  buildSymptomLog,
  buildWaterLog,
} from './recordBuilders';

const AT_MS = Date.parse('2027-01-11T09:00:00.123Z');

/** Returns one record of every type. The annotation makes a missing type a compile error. */
export function buildAccountRecords(): RecordWrite[] {
  const records: { [Type in RecordType]: RecordOf<Type> } = {
    profile: buildProfile({ heightCm: 182.88, goalWeightKg: 74.84274105 }),
    targetOverrides: { ...DEFAULT_TARGET_OVERRIDES, proteinG: 110 },
    preferences: { ...DEFAULT_PREFERENCES, allergies: ['peanut', 'kiwi; =fresh'] },
    reminderSettings: { ...DEFAULT_REMINDER_SETTINGS, isDoseReminderOn: true },
    medication: buildMedication(),
    titrationStep: {
      id: 'step',
      medicationId: 'medication',
      doseMg: 0.125,
      startDate: '2027-02-01',
    },
    doseLog: buildDoseLog({ id: 'dose', note: 'Stung a "little",\nthen fine 🙂' }),
    mealLog: buildMealLog({ id: 'meal' }),
    favouriteMeal: { id: 'favourite', title: 'Crème fraîche', items: buildMealLog().items },
    waterLog: buildWaterLog({ id: 'water' }),
    symptomLog: buildSymptomLog({ id: 'symptom' }),
    measurement: buildMeasurement({ id: 'weight', value: 105.68702221 }),
    report: { id: '2026-12', month: '2026-12', createdAtMs: AT_MS },
    planDay: {
      id: '2027-01-11',
      date: '2027-01-11',
      tag: 'gentle',
      settingsKey: 'key',
      targetKcal: 1500,
      meals: [{ mealId: 'soup', slot: 'lunch', servings: 0.75, isSwapped: true }],
    },
    groceryItem: {
      id: 'grocery',
      weekStart: '2027-01-11',
      name: 'Eggs',
      qty: 6,
      unit: '',
      aisle: 'Dairy',
      checked: true,
      custom: true,
    },
    cycleLog: { id: 'period', periodStart: '2027-01-02', periodEnd: null },
    chatMessage: {
      id: 'message',
      role: 'user',
      channel: 'text',
      text: '=1+1',
      createdAtMs: AT_MS,
      replyType: null,
      topicId: null,
      sources: [],
      actions: null,
      isInterrupted: false,
    },
    memoryItem: {
      id: 'memory',
      text: 'I’m pescatarian',
      source: 'user',
      createdAtMs: AT_MS,
      updatedAtMs: AT_MS,
    },
  };
  return Object.entries(records).map(([type, record]) => createSave(type as RecordType, record));
}
