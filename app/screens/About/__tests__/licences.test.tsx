import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../../package.json';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';
import licences from '../licences.json';

test('licences.json has every dependency that a release build contains', () => {
  const listedNames = licences.packages.flatMap(({ names }) => names);

  const missingNames = Object.keys(dependencies).filter((name) => !listedNames.includes(name));

  expect(missingNames).toEqual(['expo-dev-client']);
});

test('an indirect dependency opens its copyright notice and conditions', async () => {
  await renderApp({ routes: [{ name: 'Licences' }] });

  await pressButton('hoist-non-react-statics');

  expect(await screen.findByText(/Yahoo! Inc[^]*Redistributions in binary form/)).toBeOnTheScreen();
});
