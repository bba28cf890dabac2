import person from '@iconify-icons/fluent/person-24-filled';
import type { ReactNode } from 'react';

import type { Speaker } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { Tile } from '@/design-system';

export function SpeakerAvatar({ speaker, size }: { speaker: Speaker; size: number }): ReactNode {
  return speaker.imageUrl ? (
    <Tile size={size}>
      <MediaImage url={speaker.imageUrl} size={size * 0.85} />
    </Tile>
  ) : (
    <Tile icon={person} tint="yellow" size={size} />
  );
}
