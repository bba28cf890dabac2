import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../App';
import { API_PORT } from './ports';
import { createDevServices } from './services';

/** The API runs on the machine that serves the bundle. In a browser, `?api=URL` overrides it. */
function getApiUrl(): string {
  if (Platform.OS === 'web') {
    const { hostname, searchParams } = new URL(window.location.href);
    return searchParams.get('api') ?? `http://${hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

const services = createDevServices();
const apiUrl = getApiUrl();

registerRootComponent(() => <App services={services} apiUrl={apiUrl} />);
