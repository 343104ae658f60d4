import {
  formatLocalDate,
  groupByRecordType,
  type RecordType,
  type RecordWrite,
} from '@evenweek/domain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Droplet from 'lucide-react-native/icons/droplet';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';

import type { IconComponent, Tone } from '@/design';

interface Category {
  title: string;
  icon: IconComponent;
  tone?: Tone;
}

export interface AdditionSummary extends Category {
  count: number;
  dateRange: string | undefined;
}

const CATEGORIES: (Category & { type: RecordType })[] = [
  { type: 'doseLog', title: 'Doses', icon: Syringe },
  { type: 'medication', title: 'Medicines', icon: Pill },
  { type: 'measurement', title: 'Measurements', icon: Scale, tone: 'fibre' },
  { type: 'symptomLog', title: 'Symptoms', icon: Smile, tone: 'gentle' },
  { type: 'mealLog', title: 'Meals', icon: Utensils, tone: 'protein' },
  { type: 'waterLog', title: 'Water', icon: Droplet, tone: 'water' },
  { type: 'cycleLog', title: 'Periods', icon: CalendarHeart, tone: 'protein' },
  { type: 'chatMessage', title: 'Messages with Nora', icon: MessageCircle },
];
const OTHER_CATEGORY: Category = { title: 'Plans, lists and memories', icon: Layers, tone: 'full' };

function formatDateRange(writes: readonly RecordWrite[]): string | undefined {
  const dates = writes
    .flatMap(({ data }) => (data && 'localDate' in data ? data.localDate : []))
    .sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return undefined;
  const lastText = formatLocalDate(lastDate, 'd MMM yyyy');
  if (firstDate === lastDate) return lastText;
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${formatLocalDate(firstDate, isSameYear ? 'd MMM' : 'd MMM yyyy')} to ${lastText}`;
}

/** Groups `additions` into the categories that a member knows, leaving out the empty ones. */
export function summarizeAdditions(additions: readonly RecordWrite[]): AdditionSummary[] {
  const writesByType = groupByRecordType(additions);
  const otherWrites = additions.filter(
    ({ type }) => !CATEGORIES.some((category) => category.type === type),
  );
  return [
    ...CATEGORIES.map((category) => ({ category, writes: writesByType.get(category.type) ?? [] })),
    { category: OTHER_CATEGORY, writes: otherWrites },
  ]
    .filter(({ writes }) => writes.length > 0)
    .map(({ category: { title, icon, tone }, writes }) => ({
      title,
      icon,
      tone,
      count: writes.length,
      dateRange: formatDateRange(writes),
    }));
}
