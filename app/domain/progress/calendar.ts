import { addDays, lightFormat, startOfDay } from 'date-fns';

/** Formats `timestamp` as `yyyy-MM-dd` in the device's time zone. */
export function formatLocalDate(timestamp: number | Date): string {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the start of the local calendar day that is `dayCount` days after `timestamp`. */
export function getDayStart(timestamp: number, dayCount = 0): number {
  return startOfDay(addDays(timestamp, dayCount)).getTime();
}
