import type { BillingService } from './billing';
import type { Passkeys } from './passkeys';
import type { Reminders } from './reminders';
import type { TokenStore } from './tokenStore';

export interface AccountServices {
  tokenStore: TokenStore;
  billing: BillingService;
  passkeys: Passkeys;
  reminders: Reminders;
}
