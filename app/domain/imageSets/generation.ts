export const MAX_PHOTO_COUNT = 7;
export const GENERATION_TIMEOUT_MS = 90_000;

export type GenerationFailure =
  | 'offline'
  | 'timeout'
  | 'noEnglish'
  | 'invalidPhoto'
  | 'photoTooLarge'
  | 'photoMissing'
  | 'rateLimited'
  | 'subscription'
  | 'expired'
  | 'error';

const PHOTO_FAILURES: GenerationFailure[] = [
  'noEnglish',
  'invalidPhoto',
  'photoTooLarge',
  'photoMissing',
];

/** False when only other photos can help. */
export function isRetryable(failure: GenerationFailure): boolean {
  return !PHOTO_FAILURES.includes(failure);
}

/** Returns `items` with the item at `index` moved by `offset`, which stops at either end. */
export function moveItem<Item>(items: Item[], index: number, offset: number): Item[] {
  const otherItems = items.filter((_, otherIndex) => otherIndex !== index);
  const targetIndex = Math.max(0, index + offset);
  return [
    ...otherItems.slice(0, targetIndex),
    ...items.slice(index, index + 1),
    ...otherItems.slice(targetIndex),
  ];
}
