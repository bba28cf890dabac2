import bookOpen from '@iconify-icons/fluent-emoji-flat/open-book';
import inputLatinLetters from '@iconify-icons/fluent-emoji-flat/input-latin-letters';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import type { ReactNode } from 'react';

import { Icon, Mascot } from '@/design-system';
import type { CardOutline } from '@/domain/progress/deck';

import { MediaImage } from './MediaImage';

const kindEmoji = {
  word: inputLatinLetters,
  paragraph: bookOpen,
  grammar: lightBulb,
};

interface CardThumbnailProps extends Pick<CardOutline, 'kind' | 'imageUrl'> {
  size?: number;
}

/** A card's image, or a symbol of its kind when it has none. */
export function CardThumbnail({ kind, imageUrl, size = 36 }: CardThumbnailProps): ReactNode {
  if (imageUrl) return <MediaImage url={imageUrl} size={size} />;
  if (kind === 'sentence') return <Mascot size={size} />;
  return <Icon source={kindEmoji[kind]} size={size} />;
}
