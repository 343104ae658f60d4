import {
  formatCount,
  formatNumber,
  getDoseNoun,
  type CurrentLevel,
  type LevelLowPoint,
  type LevelPhase,
  type LocalDate,
  type Medication,
  type NauseaWindow,
  type Route,
} from '@evenweek/domain';

import { formatOnDate } from '../doseText';

interface Insight {
  title: string;
  subtitle: string;
}

export const PHASE_TEXT: Record<LevelPhase, Insight> = {
  building: {
    title: 'Still building up',
    subtitle: 'Each dose adds to what’s left of the last, so your peaks are still climbing.',
  },
  steady: {
    title: 'Holding steady',
    subtitle: 'Each dose now replaces about what has cleared, so your peaks are much alike.',
  },
  settling: {
    title: 'Settling lower',
    subtitle:
      'More is left from earlier doses than your latest amount keeps up, so your peaks are easing down.',
  },
  fading: {
    title: 'Fading',
    subtitle: 'With no new doses logged, the estimate keeps falling towards zero.',
  },
};

export function describeLowPoint(
  { date, percent }: LevelLowPoint,
  { frequency, route }: Medication,
  today: LocalDate,
): Insight {
  const noun = getDoseNoun(route);
  return {
    title:
      frequency === 'daily'
        ? 'Lowest just before each dose'
        : `Low point ${formatOnDate(date, today)}`,
    subtitle: `About ${percent}% of your peak, just before your next scheduled ${noun}.`,
  };
}

export function describeNausea(
  { firstDay, lastDay, matchingDayCount, totalDayCount }: NauseaWindow,
  route: Route,
): Insight {
  const noun = getDoseNoun(route);
  const formatDay = (day: number): string => (day === 0 ? `${noun} day` : `day ${day}`);
  const days =
    firstDay === lastDay ? formatDay(firstDay) : `${formatDay(firstDay)} and ${formatDay(lastDay)}`;
  return {
    title: `Nausea tends to come on ${days}`,
    subtitle: `That’s ${matchingDayCount} of the ${totalDayCount} days you logged it lately, counted from each ${noun}.`,
  };
}

export function describeChart(level: CurrentLevel | null, period: string): string {
  const status = level
    ? `${level.medication.name} is at about ${level.percent}% of your peak and ${level.trend}`
    : 'No dose is logged yet';
  return `Estimated medicine level, ${period}. ${status}.`;
}

export function formatHours(hourCount: number): string {
  return hourCount >= 48
    ? `${formatNumber(hourCount / 24, 1)} days`
    : formatCount(hourCount, 'hour');
}

export const ESTIMATE_SECTIONS = [
  {
    title: 'The sum',
    text: 'Each dose you log starts at its full amount, then halves once every half-life. Your level at any moment is what’s left of all your doses, added together.',
  },
  {
    title: 'The percentage',
    text: '100% is the highest point of your own curve, including the next 7 days. The dotted line assumes your scheduled doses at your own amounts, but never an overdue one. Each medicine has its own 100%.',
  },
  {
    title: 'With absorption',
    text: 'Real medicine takes time to reach your blood. This view lets each dose rise to the time of peak on the medicine’s label, where we have one. Today and Nora always use the standard view.',
  },
  {
    title: 'Its limits',
    text: 'This is arithmetic on average figures, not a blood test. It doesn’t know your body, how well the medicine is working or how you’ll feel. Don’t use it to time or change a dose: that’s one for your prescriber.',
  },
];
