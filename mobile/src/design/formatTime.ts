import type { LocalTime } from '@evenweek/domain';

/** Formats an instant's time of day in the phone's zone and its 12- or 24-hour style. */
export function formatClockTime(atMs: number): string {
  return new Date(atMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatLocalTime(time: LocalTime): string {
  return formatClockTime(new Date(`2000-01-01T${time}`).getTime());
}
