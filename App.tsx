import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { fontAssets } from '@/design-system';
import { AppNavigator } from '@/navigators/AppNavigator';
import { AppProviders, type AppProvidersProps } from '@/providers/AppProviders';

void SplashScreen.preventAutoHideAsync();

export function App(props: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders {...props}>
      <AppNavigator />
    </AppProviders>
  );
}
