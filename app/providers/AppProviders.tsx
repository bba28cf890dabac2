import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/CrashScreen';
import { ParentCheckHost } from '@/components/ParentCheckHost';
import { ServicesContext, type Services } from '@/services';

import { ApiProvider } from './ApiProvider';
import { InterfaceProvider } from './InterfaceProvider';
import { StorageProvider } from './StorageProvider';

export interface AppProvidersProps {
  services: Services;
  /** The API's address, without a trailing slash. */
  apiUrl: string;
}

export function AppProviders({
  services,
  apiUrl,
  children,
}: PropsWithChildren<AppProvidersProps>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <InterfaceProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ApiProvider apiUrl={apiUrl}>
                <StorageProvider>
                  {children}
                  <ParentCheckHost />
                </StorageProvider>
              </ApiProvider>
            </ErrorBoundary>
          </InterfaceProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
