import {
  DEFAULT_HALF_LIFE_HOURS,
  INGREDIENTS,
  MEDICINE_PRODUCTS,
  type InjectionSite,
} from '../../dose';
import { MAX_NAME_LENGTH, parseNumber, RANGES } from '../../quantities';
import type { DoseLog, Medication } from '../../records';
import { getInstantMs, getWeekday } from '../../time';
import { SKIP_REASONS } from '../importMessages';
import { parseBooleanCell, parseTimeCell } from '../parseCells';
import type { ShotsyField } from './columns';
import { joinNotes, type ShotsyDay } from './day';

const DEFAULT_TIME = '12:00';
const MAX_DAILY_SHOT_COUNT = 10;

export interface Shot {
  /** The medication as it would be if this were its first dose. */
  medication: Medication;
  dose: DoseLog;
}

interface ShotCells {
  shot: string;
  time: string;
  site: string;
  taken: string;
  note: string;
}

function splitCell(cell: string): string[] {
  return cell.split(/\||\n/).map((part) => part.trim());
}

function parseSite(text: string): InjectionSite | null {
  const side = /\b(left|right)\b/i.exec(text)?.[1]?.toLowerCase();
  if (side !== 'left' && side !== 'right') return null;
  if (/\b(stomach|abdomen|belly)\b/i.test(text)) return `abd_${side}`;
  if (/\bthigh\b/i.test(text)) return `thigh_${side}`;
  return /\barm\b/i.test(text) ? `arm_${side}` : null;
}

/** Parses "Tirzepatide 5.0 mg". An amount in any other unit is refused, never converted. */
function parseShotCell(cell: string): { name: string; doseMg: number } | null {
  if (cell.length > MAX_NAME_LENGTH) return null;
  const [, name, amount = ''] = /^(.*[^\d\s.,-])\s*([\d.,]+)\s*mg$/i.exec(cell) ?? [];
  const result = parseNumber(amount, RANGES.doseMg);
  if (!name || !result.isValid) return null;
  return { name: name.replace(/[®™]/g, '').replace(/\s+/g, ' ').trim(), doseMg: result.value };
}

function identifyMedicine(
  name: string,
  doseMg: number,
): Pick<Medication, 'id' | 'productId' | 'name' | 'ingredient' | 'route' | 'frequency'> {
  const lowerName = name.toLowerCase();
  const isTablet = /\b(tablets?|pills?|oral)\b/.test(lowerName);
  const products = MEDICINE_PRODUCTS.filter(
    (product) =>
      lowerName.includes(product.name.toLowerCase().replace(' tablets', '')) &&
      (!isTablet || product.route === 'tablet'),
  );
  const product = products.find(({ strengthsMg }) => strengthsMg.includes(doseMg)) ?? products[0];
  if (product) return { ...product, id: `shotsy-${product.id}`, productId: product.id };
  const ingredient = INGREDIENTS.find((candidate) => lowerName.includes(candidate)) ?? 'other';
  const route = isTablet || ingredient === 'orforglipron' ? 'tablet' : 'injection';
  const frequency = route === 'tablet' || ingredient === 'liraglutide' ? 'daily' : 'weekly';
  return { id: `shotsy-${lowerName}`, productId: null, name, ingredient, route, frequency };
}

/** Returns the shot, or the reason to skip it. */
function readShot(cells: ShotCells, { date, timeZone, defaultAtMs }: ShotsyDay): Shot | string {
  const isTaken = cells.taken === '' || parseBooleanCell(cells.taken);
  if (isTaken === null) return SKIP_REASONS.describeTaken(cells.taken);
  if (!isTaken) return SKIP_REASONS.notTaken;
  const parsedShot = parseShotCell(cells.shot);
  if (!parsedShot) return SKIP_REASONS.describeShot(cells.shot);
  const time = cells.time === '' ? DEFAULT_TIME : parseTimeCell(cells.time);
  if (!time) return SKIP_REASONS.describeTime(cells.time);

  const { doseMg } = parsedShot;
  const medicine = identifyMedicine(parsedShot.name, doseMg);
  const takenAtMs = cells.time === '' ? defaultAtMs : getInstantMs(date, time, timeZone);
  const site = medicine.route === 'injection' ? parseSite(cells.site) : null;
  return {
    medication: {
      ...medicine,
      halfLifeHours: DEFAULT_HALF_LIFE_HOURS[medicine.ingredient],
      initialDoseMg: doseMg,
      shotWeekday: getWeekday(date),
      intervalDays: 7,
      doseTime: time,
      startDate: date,
      scheduleStartDate: date,
      pausedDate: null,
      endDate: null,
      createdAtMs: takenAtMs,
    },
    dose: {
      id: `${medicine.id}-${date}-${time}-${doseMg}`,
      medicationId: medicine.id,
      takenAtMs,
      localDate: date,
      scheduledDate: date,
      doseMg,
      site,
      note: joinNotes([cells.note, !site && cells.site ? `Site: ${cells.site}` : null]),
      source: 'import',
    },
  };
}

/** Splits a day's cells into one set for each shot. Returns null if the columns are not parallel. */
function splitShotCells(day: ShotsyDay): ShotCells[] | null {
  const getText = (field: ShotsyField): string => day.getCell(day.getColumn(field));
  const shots = splitCell(getText('shot'));
  const times = splitCell(getText('time'));
  const sites = splitCell(getText('site'));
  const takenMarks = splitCell(getText('taken'));
  const isParallel = [times, sites, takenMarks].every(
    (parts) => parts.length === shots.length || parts.length === 1,
  );
  if (!isParallel || shots.length > MAX_DAILY_SHOT_COUNT) return null;
  // A note can itself contain a line break, so it is split only if that gives one part a shot.
  const noteParts = splitCell(getText('shotNotes'));
  const notes = noteParts.length === shots.length ? noteParts : [getText('shotNotes')];
  return shots.map((shot, index) => ({
    shot,
    time: times[index] ?? getText('time'),
    site: sites[index] ?? '',
    taken: takenMarks[index] ?? getText('taken'),
    note: notes[index] ?? '',
  }));
}

export function readShots(day: ShotsyDay): Shot[] {
  if (day.getCell(day.getColumn('shot')) === '') return [];
  const shotCells = splitShotCells(day);
  if (!shotCells) day.reportSkipped(SKIP_REASONS.unmatchedShotCells);
  const shots: Shot[] = [];
  for (const cells of shotCells ?? []) {
    const outcome = readShot(cells, day);
    if (typeof outcome === 'string') day.reportSkipped(outcome);
    else if (shots.some(({ dose }) => dose.id === outcome.dose.id))
      day.reportSkipped(SKIP_REASONS.repeatedShot);
    else shots.push(outcome);
  }
  return shots;
}
