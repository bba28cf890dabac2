export interface DailyReminder {
  /** Local time as `HH:mm`. */
  time: string;
  title: string;
  body: string;
}

/** One local notification a day. No push service is involved. */
export interface Reminders {
  /** Does not prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the user has not been asked yet. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
}
