import { Platform } from 'react-native';

import type { Services } from '@/services';
import { createDeviceServices } from '@/services/device';

import { createBrowserAccountServices, createFakeBillingServices } from './account';
import { createBrowserAudioServices } from './audio';
import { createBrowserFileServices } from './files';
import { createBrowserPhotoServices } from './photos';

function createBrowserServices(): Partial<Services> {
  return {
    ...createBrowserAccountServices(),
    ...createBrowserAudioServices(),
    ...createBrowserFileServices(),
    ...createBrowserPhotoServices(),
  };
}

/** The device's services, with fake billing and, in the browser preview, browser implementations. */
export function createDevServices(): Services {
  return {
    ...createDeviceServices(),
    ...(Platform.OS === 'web' ? createBrowserServices() : {}),
    ...createFakeBillingServices(),
  };
}
