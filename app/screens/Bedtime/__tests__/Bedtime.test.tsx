import { screen, waitFor } from '@testing-library/react-native';

import { apiServer } from '../../../../testing/apiServer';
import { createUnrenderedStory } from '../../../../testing/fixtures/stories';
import { createSubscriptionHandlers } from '../../../../testing/handlers/account';
import { createStoryHandler } from '../../../../testing/handlers/stories';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

async function openBedtime() {
  const services = await renderApp({ routes: [{ name: 'Tabs', params: { screen: 'Stories' } }] });
  await screen.findByText('Today’s pick');
  await pressButton('Bedtime');
  return services;
}

it('keeps bedtime playing in a mini player until it is stopped', async () => {
  const { nativeAudio } = await openBedtime();
  await screen.findByText('Next: The crow');
  await pressButton('Minimise');
  await waitFor(() => expect(nativeAudio.getActivePlayer().playing).toBe(true));

  await pressButton('Stop listening');

  expect(nativeAudio.players[0]).toMatchObject({ playing: false, lockScreenMetadata: null });
});

it('pauses bedtime when a video starts', async () => {
  const { nativeAudio, nativeVideo } = await openBedtime();
  await waitFor(() => expect(nativeAudio.getActivePlayer().playing).toBe(true));
  await pressButton('Minimise');

  await pressButton('Today’s pick: The fox');

  await waitFor(() => expect(nativeVideo.getLatestPlayer().playing).toBe(true));
  expect(nativeAudio.players[0]?.playing).toBe(false);
});

it('opens the Paywall from the play button when the subscription has ended', async () => {
  apiServer.use(createStoryHandler((id) => createUnrenderedStory(id, 'locked')));
  await openBedtime();
  await screen.findByText('Stories need a subscription');
  apiServer.use(...createSubscriptionHandlers('expired'));

  await pressButton('Play');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});
