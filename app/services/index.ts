import { createContext, useContext } from 'react';

import type { AccountServices } from './account';
import type { AudioServices } from './audio';
import type { FileServices } from './files';
import type { PhotoServices } from './photos';
import type { ScannerServices } from './scanner';
import type { VideoServices } from './video';

/** Everything the app needs from the device. An entry point creates it and passes it to `App`. */
export type Services = AccountServices &
  AudioServices &
  FileServices &
  PhotoServices &
  ScannerServices &
  VideoServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
