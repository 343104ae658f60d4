import type { Ingredient, Route } from '../dose';
import type { Medication } from '../records';

/**
 * From the US labels, section 12.3: the median where one is given, and the middle of the range
 * (1 to 3 days) for injected semaglutide. Other combinations have no verified figure.
 */
const TIME_TO_PEAK_HOURS: Partial<Record<Ingredient, Partial<Record<Route, number>>>> = {
  semaglutide: { injection: 48, tablet: 1 },
  tirzepatide: { injection: 24 },
  liraglutide: { injection: 11 },
  dulaglutide: { injection: 48 },
};

const BISECTION_STEP_COUNT = 50;
const MAX_LOG_RATE_RATIO = 40;

/**
 * Returns the label's time to peak, or null when the absorption view does not apply: there is no
 * verified figure, or `halfLifeHours` was edited to less than it, so elimination would outpace absorption.
 */
export function getTimeToPeakHours({
  ingredient,
  route,
  halfLifeHours,
}: Pick<Medication, 'ingredient' | 'route' | 'halfLifeHours'>): number | null {
  const timeToPeakHours = TIME_TO_PEAK_HOURS[ingredient]?.[route];
  return timeToPeakHours !== undefined && timeToPeakHours <= halfLifeHours ? timeToPeakHours : null;
}

/**
 * Returns ka / ke, the ratio of the first-order absorption and elimination rates at which a single
 * dose peaks after `timeToPeakHours`. With x = ln(ka / ke), that time is x / (e^x − 1) / ke, which
 * decreases with x.
 */
export function solveAbsorptionRatio(halfLifeHours: number, timeToPeakHours: number): number {
  const target = (timeToPeakHours * Math.LN2) / halfLifeHours;
  let lowerBound = 0;
  let upperBound = MAX_LOG_RATE_RATIO;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (midpoint / Math.expm1(midpoint) > target) lowerBound = midpoint;
    else upperBound = midpoint;
  }
  return Math.exp(upperBound);
}
