import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import type { ReactNode } from 'react';

import { Icon, Mascot } from '@/design-system';
import type { CardOutline } from '@/domain/progress/deck';

import { LetterBlock } from './LetterBlock';
import { MediaImage } from './MediaImage';

const kindEmoji = { paragraph: openBook, grammar: lightBulb };

interface CardThumbnailProps extends Pick<CardOutline, 'kind' | 'text' | 'imageUrl'> {
  size?: number;
}

/** A card's image. Without one, a word shows its initial and another card a symbol of its kind. */
export function CardThumbnail({ kind, text, imageUrl, size = 36 }: CardThumbnailProps): ReactNode {
  if (imageUrl) return <MediaImage url={imageUrl} size={size} />;
  if (kind === 'word') return <LetterBlock word={text} size={size} />;
  if (kind === 'sentence') return <Mascot size={size} />;
  return <Icon source={kindEmoji[kind]} size={size} />;
}
