import { screen } from '@testing-library/react-native';

import { addPracticeTime, markCard } from '@/stores/progress/actions';

import { pressButton } from '../../../../testing/interactions';
import { firstCard, renderRoute, saveRecording } from '../../../../testing/parentScreens';
import { HELLO_DECK, studyLesson } from '../../../../testing/progress';

describe('report', () => {
  test('shows the minutes and the cards that lapsed', async () => {
    await renderRoute('Report', {
      arrange: () => {
        studyLesson({ daysAgo: 1 });
        markCard(HELLO_DECK, firstCard.id, 'again');
        addPracticeTime(180_000);
      },
    });

    expect(await screen.findByText('3 minutes')).toBeVisible();
    expect(screen.getByText('Missed once')).toBeVisible();
  });

  test('plays the earliest kept recording of a card', async () => {
    const { nativeAudio } = await renderRoute('Report', {
      arrange: async (services) => {
        studyLesson();
        for (const name of ['first', 'second', 'third']) await saveRecording(services, name);
      },
    });

    await pressButton('Play: Earliest');

    await screen.findByRole('button', { name: 'Stop: Earliest' });
    expect(nativeAudio.getActivePlayer().source).toContain('first.m4a');
  });
});
