import type { VideoServices } from '@/services/video';

export function createBrowserVideoServices(): Partial<VideoServices> {
  return {};
}
