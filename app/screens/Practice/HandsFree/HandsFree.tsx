import { type ReactNode, useMemo } from 'react';

import type { ActivityProps } from '../types';
import { HandsFreeSession } from './HandsFreeSession';

/** Hands-free reading of a whole lesson or image set. */
export function HandsFree({ cardSet, onMark, ...sessionProps }: ActivityProps): ReactNode {
  const items = useMemo(() => cardSet.cards.map((card) => ({ card, cardSet })), [cardSet]);
  return (
    <HandsFreeSession
      {...sessionProps}
      items={items}
      onMark={({ card }, result) => onMark(card, result)}
    />
  );
}
