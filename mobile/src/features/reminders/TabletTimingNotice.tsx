import {
  findLastTabletAtMs,
  HOUR_MS,
  isSemaglutideTablet,
  MINUTE_MS,
  TABLET_FASTING_MS,
} from '@evenweek/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { formatClockTime, Notice } from '@/design';
import { useDoseState } from '@/features/dose/queries';
import { useNowMs } from '@/services/clock';

/** How long "You can eat" stays after the wait has ended. */
const ALL_CLEAR_MS = HOUR_MS;

/** Tells a member on semaglutide tablets when they can eat. Renders nothing otherwise. */
export function TabletTimingNotice(): ReactNode {
  const state = useDoseState();
  const nowMs = useNowMs();
  if (!state || !isSemaglutideTablet(state.summary.medication)) return null;

  const mealAtMs = (findLastTabletAtMs(state.history) ?? -Infinity) + TABLET_FASTING_MS;
  if (nowMs < mealAtMs) {
    // Rounded up, so that the time shown is never before the wait has ended.
    const mealTime = formatClockTime(Math.ceil(mealAtMs / MINUTE_MS) * MINUTE_MS);
    return (
      <Notice
        tone="full"
        icon={Hourglass}
        title={`You can eat and drink from ${mealTime}`}
        message="Your tablet’s label says to wait 30 minutes before food, drink or other tablets."
      />
    );
  }
  if (nowMs < mealAtMs + ALL_CLEAR_MS)
    return (
      <Notice
        icon={Utensils}
        title="You can eat and drink now"
        message="The 30 minutes after your tablet have passed."
      />
    );
  if (state.summary.nextDose?.state !== 'dueToday') return null;
  return (
    <Notice
      icon={Pill}
      message="Log your tablet when you take it, and you’ll see here when you can eat."
    />
  );
}
