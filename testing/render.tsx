import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '@/providers/AppProviders';
import {
  useDownloadsStore,
  useDownloadTasksStore,
  useUnfinishedDownloadsStore,
} from '@/stores/downloads/store';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { loadStorageScope } from '@/stores/storageScope';

import './apiServer';
import { API_URL } from './apiUrl';
import { createFakeServices } from './fakes';

export const TEST_SESSION = {
  accountId: '00000000-0000-4000-8000-0000000000a1',
  childId: '00000000-0000-4000-8000-0000000000c1',
};

/**
 * Renders `element` inside the app's providers, signed in as `session`. `arrange` runs once the
 * stores are loaded and before the first render.
 */
export async function renderWithProviders(
  element,
  { services: serviceOverrides = {}, session = TEST_SESSION, arrange = undefined } = {},
) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  await loadStorageScope({ accountId: null, childId: null });
  useSessionStore.setState(session);
  await loadStorageScope(session);
  await arrange?.(services);
  render(
    <AppProviders services={services} apiUrl={API_URL}>
      {element}
    </AppProviders>,
  );
  await act(() => loadStorageScope(session));
  return services;
}

const Stack = createNativeStackNavigator();

/** Renders `element` on top of an empty screen. Use `renderApp` to follow navigation. */
export function renderScreen(element, options = undefined) {
  return renderWithProviders(
    <NavigationContainer initialState={{ routes: [{ name: 'Previous' }, { name: 'Screen' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous">{() => null}</Stack.Screen>
        <Stack.Screen name="Screen">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
}

// Device stores outlive a scope, so they are reset by hand.
beforeEach(() => {
  useSettingsStore.setState(useSettingsStore.getInitialState(), true);
  useDownloadsStore.setState({}, true);
  useDownloadTasksStore.setState({}, true);
  useUnfinishedDownloadsStore.setState({}, true);
});
