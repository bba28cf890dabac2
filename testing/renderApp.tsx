import { AppNavigator } from '@/navigators/AppNavigator';

import { renderWithProviders } from './render';

/** Renders the whole app. `routes` is its initial stack, such as `[{ name: 'Scan' }]`. */
export function renderApp({ routes = undefined, ...options } = {}) {
  return renderWithProviders(<AppNavigator initialState={routes && { routes }} />, options);
}
