export interface Credit {
  name: string;
  /** The licence and the copyright holder. */
  notice: string;
  /** The project's page, which has the full licence. */
  url: string;
}

function createCredit(name: string, notice: string, repository: string): Credit {
  return { name, notice, url: `https://github.com/${repository}` };
}

export const ART_CREDITS = [
  createCredit('Fluent Emoji', 'MIT · Microsoft', 'microsoft/fluentui-emoji'),
  createCredit('Fluent System Icons', 'MIT · Microsoft', 'microsoft/fluentui-system-icons'),
  createCredit('Inter', 'SIL OFL 1.1 · The Inter Project Authors', 'rsms/inter'),
  createCredit('Flite', 'BSD-style · Carnegie Mellon University', 'festvox/flite'),
];

export const SOFTWARE_CREDITS = [
  createCredit('React', 'MIT · Meta', 'facebook/react'),
  createCredit('React Native', 'MIT · Meta', 'react/react-native'),
  createCredit('Expo', 'MIT · 650 Industries', 'expo/expo'),
  createCredit(
    'React Navigation',
    'MIT · React Navigation Contributors',
    'react-navigation/react-navigation',
  ),
  createCredit(
    'Reanimated, Worklets',
    'MIT · Software Mansion',
    'software-mansion/react-native-reanimated',
  ),
  createCredit(
    'Gesture Handler',
    'MIT · Software Mansion',
    'software-mansion/react-native-gesture-handler',
  ),
  createCredit(
    'React Native Screens',
    'MIT · Software Mansion',
    'software-mansion/react-native-screens',
  ),
  createCredit('React Native SVG', 'MIT · Horcrux', 'react-native-community/react-native-svg'),
  createCredit('FlashList', 'MIT · Shopify', 'Shopify/flash-list'),
  createCredit('TanStack Query', 'MIT · Tanner Linsley', 'TanStack/query'),
  createCredit('Zustand', 'MIT · Paul Henschel', 'pmndrs/zustand'),
  createCredit('Axios', 'MIT · Matt Zabriskie and collaborators', 'axios/axios'),
  createCredit('date-fns', 'MIT · Sasha Koss and Lesha Koss', 'date-fns/date-fns'),
  createCredit('i18next', 'MIT · i18next', 'i18next/i18next'),
  createCredit('React Hook Form', 'MIT · Beier (Bill) Luo', 'react-hook-form/react-hook-form'),
  createCredit('Zod', 'MIT · Colin McDonnell', 'colinhacks/zod'),
  createCredit('Async Storage', 'MIT · Facebook', 'react-native-async-storage/async-storage'),
  createCredit('NetInfo', 'MIT · Facebook', 'react-native-netinfo/react-native-netinfo'),
  createCredit('Slider', 'MIT · React Native Community', 'callstack/react-native-slider'),
  createCredit(
    'Safe Area Context',
    'MIT · Th3rd Wave',
    'AppAndFlow/react-native-safe-area-context',
  ),
  createCredit('Edge to Edge', 'MIT · Mathieu Acthernoene', 'zoontek/react-native-edge-to-edge'),
  createCredit(
    'React Native Passkeys',
    'MIT · Peter Ferguson',
    'peterferguson/react-native-passkeys',
  ),
  createCredit('React Error Boundary', 'MIT · Brian Vaughn', 'bvaughn/react-error-boundary'),
  createCredit('React Hook Form Resolvers', 'MIT · Beier (Bill) Luo', 'react-hook-form/resolvers'),
  createCredit('react-i18next', 'MIT · i18next', 'i18next/react-i18next'),
  createCredit('intl-pluralrules', 'ISC · Eemeli Aro', 'eemeli/intl-pluralrules'),
  createCredit('Expo Google Fonts', 'MIT AND OFL-1.1 · Expo', 'expo/google-fonts'),
];

export const MIT_LICENCE = `\
Permission is hereby granted, free of charge, to any person obtaining a copy of this software \
and associated documentation files (the "Software"), to deal in the Software without \
restriction, including without limitation the rights to use, copy, modify, merge, publish, \
distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the \
Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or \
substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING \
BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND \
NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, \
DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, \
OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;
