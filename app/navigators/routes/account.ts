import { AboutScreen } from '@/screens/About/AboutScreen';
import { LegalScreen } from '@/screens/About/LegalScreen';
import { LicencesScreen } from '@/screens/About/LicencesScreen';
import { AccountScreen } from '@/screens/Account/AccountScreen';
import { ChildEditorScreen } from '@/screens/Children/ChildEditorScreen';
import { ChildrenScreen } from '@/screens/Children/ChildrenScreen';
import { FeedbackScreen } from '@/screens/Feedback/FeedbackScreen';
import { MeScreen } from '@/screens/Me/MeScreen';
import { ReportScreen } from '@/screens/Report/ReportScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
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
  Children: ChildrenScreen,
  ChildEditor: ChildEditorScreen,
  Report: ReportScreen,
  Settings: SettingsScreen,
  Account: AccountScreen,
  Feedback: FeedbackScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
