import type { AccountServices } from '.';
import { createDevicePasskeys } from './devicePasskeys';
import { createNotificationReminders } from './notificationReminders';
import { createSecureTokenStore } from './secureTokenStore';
import { createUnavailableBilling } from './unavailableBilling';

export function createDeviceAccountServices(): AccountServices {
  return {
    tokenStore: createSecureTokenStore(),
    billing: createUnavailableBilling(),
    passkeys: createDevicePasskeys(),
    reminders: createNotificationReminders(),
  };
}
