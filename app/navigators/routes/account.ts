import { LegalScreen } from '@/screens/About/LegalScreen';
import { MeScreen } from '@/screens/Me/MeScreen';
import { SetupScreen } from '@/screens/Setup/SetupScreen';
import { SignInCodeScreen } from '@/screens/SignIn/SignInCodeScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { PaywallScreen } from '@/screens/Subscription/PaywallScreen';
import { SubscriptionScreen } from '@/screens/Subscription/SubscriptionScreen';

/** Shown while nobody is signed in. */
export const signedOutScreens = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

/** Shown while the account has no child selected. */
export const setupScreens = { Setup: SetupScreen };

/** Reachable whether or not anybody is signed in. */
export const legalScreens = { Legal: LegalScreen };

export const accountTabs = { Me: MeScreen };

export const accountScreens = {
  Paywall: { screen: PaywallScreen, options: { animation: 'slide_from_bottom' } } as const,
  Subscription: SubscriptionScreen,
};
