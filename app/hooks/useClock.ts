import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDayStart } from '@/domain/progress/calendar';

function subscribeToClock(notify: () => void): () => void {
  const timer = setInterval(notify, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns `select(now)`, and re-renders when it changes, checking once a minute. */
export function useClockValue<Value extends number | string>(
  select: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(Date.now()));
}

/** Returns the start of the local day, and re-renders when the day changes. */
export function useTodayStart(): number {
  return useClockValue(getDayStart);
}

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function useDayPeriod(): ReturnType<typeof getDayPeriod> {
  return useClockValue(getDayPeriod);
}
