import type { Symptom } from '../../symptoms';
import type { ImportAnswers } from '../importTypes';
import { normalizeHeader } from '../readTable';

/** Normalised headers, in English and the translations that we expect. */
// prettier-ignore
const FIELD_HEADERS = {
  date: ['date', 'datum', 'fecha', 'data'],
  shot: ['shot', 'shots', 'jab'],
  time: ['time'],
  site: ['site'],
  taken: ['taken'],
  shotNotes: ['shotnotes', 'jabnotes'],
  dayNotes: ['daynotes'],
  weight: ['recordedweight', 'weight', 'gewicht', 'poids', 'peso', 'vikt', 'vekt', 'paino', 'waga'],
  calories: ['calories'],
  protein: ['protein'],
  water: ['water'],
};

// prettier-ignore
const SYMPTOM_HEADERS: [Symptom, string[]][] = [
  ['nausea', ['nausea', 'misselijkheid', 'ubelkeit', 'nausee', 'nausees', 'nauseas']],
  ['vomiting', ['vomiting', 'braken', 'overgeven', 'erbrechen', 'vomissements', 'vomitos']],
  ['diarrhoea', ['diarrhea', 'diarrhoea', 'diarree', 'durchfall', 'diarrhee', 'diarrea']],
  ['constipation', ['constipation', 'constipatie', 'verstopping', 'verstopfung', 'estrenimiento']],
  ['reflux', ['heartburn', 'reflux', 'maagzuur', 'brandendmaagzuur', 'sodbrennen', 'bruluresdestomac', 'acidez']],
  ['bloating', ['bloating', 'opgeblazengevoel', 'blahungen', 'ballonnements', 'hinchazon']],
  ['burping', ['belching', 'burping', 'boeren', 'aufstoen', 'aufstossen', 'eructations', 'eructos']],
  ['fatigue', ['fatigue', 'vermoeidheid', 'mudigkeit', 'fatiga']],
  ['headache', ['migraine', 'headache', 'hoofdpijn', 'migrane', 'kopfschmerzen', 'migrana']],
  ['dizziness', ['dizziness', 'duizeligheid', 'schwindel', 'vertiges', 'mareos']],
  ['low_appetite', ['suppressedappetite', 'onderdrukteeetlust', 'verminderdeeetlust', 'appetitlosigkeit']],
  ['injection_site_reaction', ['injectionsitereaction']],
  ['hair_shedding', ['hairloss', 'haaruitval', 'haarausfall', 'pertedecheveux']],
  ['abdominal_pain', ['stomachpain', 'maagpijn', 'buikpijn', 'magenschmerzen', 'bauchschmerzen']],
];

export type ShotsyField = keyof typeof FIELD_HEADERS;

export interface ShotsyColumn {
  index: number;
  header: string;
}

export interface ShotsyColumns {
  fields: Map<string, ShotsyColumn>;
  symptoms: (ShotsyColumn & { symptom: Symptom })[];
  /** A header that names a field which an earlier column already holds. */
  repeatedHeader: string | null;
}

export function isShotsyHeader(names: readonly string[]): boolean {
  const hasField = (field: ShotsyField): boolean =>
    names.some((name) => FIELD_HEADERS[field].includes(name));
  return hasField('date') && (hasField('shot') || hasField('weight'));
}

function getBracketedUnit(header: string): string {
  return normalizeHeader(header.normalize('NFKD').replace(/^[^([]*[([]?/, ''));
}

export function findWeightUnit(header: string): ImportAnswers['weightUnit'] {
  const unit = getBracketedUnit(header);
  if (/^(kgs?|kilo(gram)?s?)$/.test(unit)) return 'kg';
  if (/^(lbs?|pounds?)$/.test(unit)) return 'lb';
  return /^(st|stones?)$/.test(unit) ? 'st' : undefined;
}

export function findWaterUnit(header: string): ImportAnswers['waterUnit'] {
  const unit = getBracketedUnit(header);
  if (unit === 'ml') return 'ml';
  if (/^(fl)?oz$/.test(unit)) return 'floz';
  return /^(l|lit(re|er)s?)$/.test(unit) ? 'l' : undefined;
}

export function matchShotsyColumns(headers: readonly string[]): ShotsyColumns {
  const columns: ShotsyColumns = { fields: new Map(), symptoms: [], repeatedHeader: null };
  headers.forEach((header, index) => {
    const name = normalizeHeader(header);
    const [field] = Object.entries(FIELD_HEADERS).find(([, names]) => names.includes(name)) ?? [];
    const [symptom] = SYMPTOM_HEADERS.find(([, names]) => names.includes(name)) ?? [];
    if (field && columns.fields.has(field)) columns.repeatedHeader = header;
    else if (field) columns.fields.set(field, { index, header });
    else if (symptom) columns.symptoms.push({ index, header, symptom });
  });
  if (!columns.fields.has('weight')) {
    // In a language that is not listed, the unit still identifies the weight column.
    const [header, otherHeader] = headers.filter((candidate) => findWeightUnit(candidate));
    if (header && !otherHeader)
      columns.fields.set('weight', { index: headers.indexOf(header), header });
  }
  return columns;
}
