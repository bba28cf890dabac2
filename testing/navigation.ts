import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners: BackListener[] = [];

beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.unshift(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** Presses Android's back button. On iOS the back gesture dispatches the same action. */
export function pressSystemBack(): void {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  act(() => void backListeners.some((listener) => listener(event)));
}
