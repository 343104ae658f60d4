/** Formats `value` with thousands separators and at most `maximumDecimals` decimals. */
export function formatNumber(value: number, maximumDecimals = 0): string {
  const [integerPart = '', decimalPart] = String(roundTo(value, maximumDecimals)).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return decimalPart ? `${groupedPart}.${decimalPart}` : groupedPart;
}

/** Formats a count with its noun: "1 day", "5 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
