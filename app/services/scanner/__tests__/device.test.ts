import { Camera } from 'expo-camera';

import { createDeviceScannerServices } from '../device';

jest.mock('expo-camera', () => ({ Camera: {} }));

function createDeniedScanner({ canAskAgain }) {
  Camera.getCameraPermissionsAsync = async () => ({ status: 'denied', canAskAgain });
  Camera.requestCameraPermissionsAsync = Camera.getCameraPermissionsAsync;
  return createDeviceScannerServices().barcodeScanner;
}

test('an expired one-time permission is asked for again', async () => {
  expect(await createDeniedScanner({ canAskAgain: true }).getPermission()).toBe('undetermined');
});

test('a permission that the system no longer asks for is denied', async () => {
  expect(await createDeniedScanner({ canAskAgain: false }).getPermission()).toBe('denied');
});

test('a refusal holds for the rest of the launch', async () => {
  const scanner = createDeniedScanner({ canAskAgain: true });

  await scanner.requestPermission();

  expect(await scanner.getPermission()).toBe('denied');
});
