import { screen } from '@testing-library/react-native';

import { answerParentCheck, passParentCheck } from '../../../../testing/account';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

function renderMe() {
  return renderApp({ routes: [{ name: 'Tabs', state: { routes: [{ name: 'Me' }] } }] });
}

describe('parent check', () => {
  test.each([
    [/^Subscription/, 'How to cancel'],
    ['Feedback', 'Your message'],
    ['About', 'Privacy policy'],
  ])('guards %s', async (rowName, expectedText) => {
    await renderMe();

    await pressButton(rowName);
    expect(screen.queryByText(expectedText)).toBeNull();
    await passParentCheck();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('opens again 60 s after three wrong answers', async () => {
    await renderMe();
    await pressButton('About');
    for (let attempt = 0; attempt < 3; attempt += 1) await answerParentCheck(1);
    expect(screen.queryByLabelText('Answer')).toBeNull();

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    expect(await screen.findByLabelText('Answer')).toBeOnTheScreen();
    clock.mockRestore();
  });
});
