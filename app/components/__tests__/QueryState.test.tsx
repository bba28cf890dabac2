import { useQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { listChildren } from '@/api/generated';
import { Text } from '@/design-system';

import { apiServer } from '../../../testing/apiServer';
import { API_URL } from '../../../testing/apiUrl';
import { renderScreen } from '../../../testing/render';
import { QueryState } from '../QueryState';

function ChildCount() {
  const query = useQuery({ queryKey: ['count'], queryFn: async () => (await listChildren()).data });
  return (
    <QueryState query={query}>{(children) => <Text>{children.length} found</Text>}</QueryState>
  );
}

const respondWith = (resolver) => apiServer.use(http.get(`${API_URL}/children`, resolver));

test('an unreachable server shows the offline state', async () => {
  respondWith(() => HttpResponse.error());

  await renderScreen(<ChildCount />);

  expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
});

test('retry after an error shows the data', async () => {
  respondWith(() => HttpResponse.json({}, { status: 400 }));
  await renderScreen(<ChildCount />);
  await screen.findByText('Something went wrong');
  respondWith(() => HttpResponse.json([]));

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('0 found')).toBeOnTheScreen();
});
