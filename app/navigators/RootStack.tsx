import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSessionStore } from '@/stores/session';

import { accountScreens, legalScreens, setupScreens, signedOutScreens } from './routes/account';
import { browseScreens } from './routes/browse';
import { imageSetScreens } from './routes/imageSets';
import { lessonScreens } from './routes/lessons';
import { practiceScreens } from './routes/practice';
import { storyScreens } from './routes/stories';
import { Tabs } from './Tabs';

function useIsSignedOut(): boolean {
  return useSessionStore(({ accountId }) => accountId === null);
}

function useNeedsSetup(): boolean {
  return useSessionStore(({ accountId, childId }) => accountId !== null && childId === null);
}

function useHasChild(): boolean {
  return useSessionStore(({ childId }) => childId !== null);
}

const RootStack = createNativeStackNavigator({
  // From iOS 26 a swipe anywhere goes back by default, which competes with sliders and waveforms.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutScreens },
    FirstRun: { if: useNeedsSetup, screens: setupScreens },
    Main: {
      if: useHasChild,
      screens: {
        Tabs,
        ...browseScreens,
        ...lessonScreens,
        ...practiceScreens,
        ...storyScreens,
        ...imageSetScreens,
        ...accountScreens,
      },
    },
    Shared: { screens: legalScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}

export const RootNavigation = createStaticNavigation(RootStack);
