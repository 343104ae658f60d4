import { getLocalDate, MINUTE_MS, type LocalDate } from '@evenweek/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createEmitter } from '../createEmitter';
import { createRequiredContext } from '../createRequiredContext';
import type { Locale } from './core/types';

export interface Moment {
  nowMs: number;
  timeZone: string;
  today: LocalDate;
}

export interface Clock {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => Moment;
  /** Reads the time and zone again, and notifies the subscribers. */
  refresh: () => void;
  /** Refreshes at each minute and when the app returns to the foreground. Returns the stop function. */
  start: () => () => void;
}

/** Returns the exact current moment. Event handlers call this; rendering uses the hooks below. */
export function getCurrentMoment(locale: Locale): Moment {
  const nowMs = Date.now();
  const timeZone = locale.getTimeZone();
  return { nowMs, timeZone, today: getLocalDate(nowMs, timeZone) };
}

export function createClock(locale: Locale): Clock {
  const momentChanges = createEmitter();
  let moment = getCurrentMoment(locale);

  function refresh(): void {
    moment = getCurrentMoment(locale);
    momentChanges.emit();
  }

  function start(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          refresh();
          scheduleTick();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }

  return {
    subscribe: momentChanges.subscribe,
    getSnapshot: () => moment,
    refresh,
    start,
  };
}

export const [ClockContext, useClock] = createRequiredContext<Clock>('ClockContext');

/** Re-renders every minute. */
export function useNowMs(): number {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => clock.getSnapshot().nowMs);
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => clock.getSnapshot().today);
}

export function useTimeZone(): string {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => clock.getSnapshot().timeZone);
}
