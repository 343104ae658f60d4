import { formatCount, type AppStore } from '@evenweek/domain';

import type { Offering, Period, PricingPhase } from '@/services/billing/types';

export const STORE_NAMES: Record<AppStore, string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

const PLAN_NAMES: Record<Period['unit'], string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};
const PERIODS_PER_YEAR: Record<Period['unit'], number> = { day: 365, week: 52, month: 12, year: 1 };

function describeDuration({ period, cycleCount }: PricingPhase): string {
  const count = period.count * cycleCount;
  return period.unit === 'week' ? formatCount(7 * count, 'day') : formatCount(count, period.unit);
}

export function describePrice({ formattedPrice, period }: PricingPhase): string {
  return period.count === 1
    ? `${formattedPrice} a ${period.unit}`
    : `${formattedPrice} every ${formatCount(period.count, period.unit)}`;
}

function describeIntroductoryPhase(phase: PricingPhase): string {
  if (phase.price === 0) return `${describeDuration(phase)} free`;
  return `${phase.cycleCount === 1 ? phase.formattedPrice : describePrice(phase)} for ${describeDuration(phase)}`;
}

export function getPlanName({ regularPhase: { period } }: Offering): string {
  return period.count === 1 ? PLAN_NAMES[period.unit] : formatCount(period.count, period.unit);
}

export function describePlan({ introductoryPhases }: Offering): string {
  const [firstPhase] = introductoryPhases;
  return firstPhase ? describeIntroductoryPhase(firstPhase) : 'Cancel any time';
}

export function getSubscribeLabel({ introductoryPhases }: Offering): string {
  return introductoryPhases[0]?.price === 0 ? 'Start free trial' : 'Subscribe';
}

export function describeTerms(
  { introductoryPhases, regularPhase }: Offering,
  store: AppStore,
): string {
  const prices = [
    ...introductoryPhases.map(describeIntroductoryPhase),
    describePrice(regularPhase),
  ];
  return `${prices.join(', then ')}. Renews automatically until you cancel in ${STORE_NAMES[store]}.`;
}

/** Returns how much less `offering` costs a year than the dearest of `offerings`, rounded down. */
export function getSavingPercent(offering: Offering, offerings: readonly Offering[]): number {
  const getYearlyPrice = ({ regularPhase: { price, period } }: Offering): number =>
    (price * PERIODS_PER_YEAR[period.unit]) / period.count;
  return Math.floor(
    100 * (1 - getYearlyPrice(offering) / Math.max(...offerings.map(getYearlyPrice))),
  );
}
