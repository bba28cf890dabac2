import type { LetterClips } from '@/api/generated';
import { i18n } from '@/i18n';
import type { FileStore } from '@/services/files';

import { startDownloads } from './downloads/actions';
import { useDownloadsStore } from './downloads/store';

const KEY = 'letters';

/** Keeps the letter-name clips, so that Spell works offline on a phone with no English voice. */
export function keepLetterClips(fileStore: FileStore, { letters }: LetterClips): void {
  const mediaUrls = Object.values(letters).flatMap(({ female, male }) => [female.url, male.url]);
  // Media URLs are immutable, and a new renderer version changes all of them.
  const contentVersion = mediaUrls[0];
  if (!contentVersion || useDownloadsStore.getState()[KEY]?.contentVersion === contentVersion)
    return;
  void startDownloads(fileStore, [
    {
      key: KEY,
      kind: 'letters',
      title: i18n.t('practice.spell.letterNames'),
      imageUrl: null,
      loadContent: async () => ({ document: null, mediaUrls, contentVersion }),
    },
  ]);
}
